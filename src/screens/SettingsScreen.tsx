import type { ReactElement } from 'react';

import { PageHeader, Screen } from '../components/ui';
import { AccountSettings } from '../features/settings/AccountSettings';
import { AlertSettings } from '../features/settings/AlertSettings';
import { PhoneSettings } from '../features/settings/PhoneSettings';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps, TabScreenProps } from '../navigation/routes';

type Props = StackScreenProps<'Settings'> | TabScreenProps<'EventSettings'>;

export function SettingsScreen({ route }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const onBack = route.name === 'Settings' ? closeScreen : undefined;

  return (
    <Screen header={<PageHeader title="Settings" onBack={onBack} />}>
      <AlertSettings />
      <PhoneSettings />
      <AccountSettings />
    </Screen>
  );
}
