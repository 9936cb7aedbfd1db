import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function StageIncidentsScreen(): ReactElement {
  return <PageHeader title="StageIncidents" />;
}
