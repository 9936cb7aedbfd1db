import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Screen } from '../components/ui';
import { BrandPanel } from '../features/account/BrandPanel';
import { EmailForm } from '../features/account/EmailForm';
import { SignInCodeForm } from '../features/account/SignInCodeForm';
import { useSession } from '../hooks/session/useSession';
import { spacing } from '../theme';

export function SignInScreen(): ReactElement {
  const { hasExpired } = useSession();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <Screen header={<BrandPanel />} contentStyle={styles.content}>
      {hasExpired && !isCodeSent && (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Sign in with the same email to get alerts again and send any queued reports."
        />
      )}
      {isCodeSent ? (
        <SignInCodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(address) => setStep({ email: address, isCodeSent: true })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
