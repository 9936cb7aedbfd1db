import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function EventSetupScreen(): ReactElement {
  return <PageHeader title="EventSetup" />;
}
