import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function QuickReportScreen(): ReactElement {
  return <PageHeader title="QuickReport" />;
}
