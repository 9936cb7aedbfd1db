import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function StagePickerScreen(): ReactElement {
  return <PageHeader title="StagePicker" />;
}
