import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function ClearanceScreen(): ReactElement {
  return <PageHeader title="Clearance" />;
}
