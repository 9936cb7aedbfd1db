import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';

import { ROLE_LABELS } from '../../src/helpers/labels';
import { tokenStorage } from '../browser/storage';
import { type DevLogin, fetchDevLogins, signInByEmail } from '../devApi';
import { writeLaunchState } from '../launchState';

type SignInSectionProps = { apiUrl: string; onSignIn: () => void };

export function SignInSection({ apiUrl, onSignIn }: SignInSectionProps): ReactElement {
  const [logins, setLogins] = useState<DevLogin[]>([]);
  const [errorText, setErrorText] = useState<string | null>(null);

  useEffect(() => {
    fetchDevLogins(apiUrl).then(setLogins, () => setErrorText(`Can't reach ${apiUrl}`));
  }, [apiUrl]);

  async function signIn(email: string): Promise<void> {
    setErrorText(null);
    try {
      const session = await signInByEmail(apiUrl, email);
      await AsyncStorage.clear();
      await writeLaunchState(AsyncStorage, tokenStorage, { session });
      onSignIn();
    } catch (error) {
      setErrorText(`Sign-in as ${email} failed: ${error}`);
    }
  }

  return (
    <fieldset>
      <legend>Reset the phone and sign in as</legend>
      <div className="roles">
        {logins.map(({ role, email, displayName }) => (
          <button
            key={email}
            title={`${ROLE_LABELS[role]}: ${displayName}, ${email}`}
            onClick={() => signIn(email)}
          >
            {role}
          </button>
        ))}
      </div>
      {errorText && <p role="alert">{errorText}</p>}
      <p>Any other email works in the app. Its code prints in the terminal.</p>
    </fieldset>
  );
}
