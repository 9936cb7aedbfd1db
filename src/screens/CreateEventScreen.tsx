import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function CreateEventScreen(): ReactElement {
  return <PageHeader title="CreateEvent" />;
}
