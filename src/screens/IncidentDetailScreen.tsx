import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function IncidentDetailScreen(): ReactElement {
  return <PageHeader title="IncidentDetail" />;
}
