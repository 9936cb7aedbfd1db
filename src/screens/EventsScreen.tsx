import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function EventsScreen(): ReactElement {
  return <PageHeader title="Events" />;
}
