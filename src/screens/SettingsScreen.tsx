import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function SettingsScreen(): ReactElement {
  return <PageHeader title="Settings" />;
}
