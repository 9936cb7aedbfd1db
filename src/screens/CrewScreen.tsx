import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function CrewScreen(): ReactElement {
  return <PageHeader title="Crew" />;
}
