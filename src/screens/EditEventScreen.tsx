import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function EditEventScreen(): ReactElement {
  return <PageHeader title="EditEvent" />;
}
