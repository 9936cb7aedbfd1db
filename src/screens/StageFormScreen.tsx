import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function StageFormScreen(): ReactElement {
  return <PageHeader title="StageForm" />;
}
