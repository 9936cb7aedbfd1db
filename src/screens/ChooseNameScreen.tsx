import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, Text } from '../components/ui';
import { BrandPanel } from '../features/account/BrandPanel';
import { DisplayNameForm } from '../features/account/DisplayNameForm';
import { useSignOut } from '../hooks/session/useSignOut';
import { spacing } from '../theme';

export function ChooseNameScreen(): ReactElement {
  const signOut = useSignOut();

  return (
    <Screen header={<BrandPanel />} contentStyle={styles.content}>
      <View>
        <Text role="heading" variant="heading">
          What does HQ call you?
        </Text>
        <Text variant="label" tone="secondary">
          It shows in the crew list. You can change it later.
        </Text>
      </View>
      <DisplayNameForm submitLabel="Continue" />
      <Button label="Use another email" variant="link" size="small" onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
