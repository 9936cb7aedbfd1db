import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function ReportQueueScreen(): ReactElement {
  return <PageHeader title="ReportQueue" />;
}
