import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function ChooseNameScreen(): ReactElement {
  return <PageHeader title="ChooseName" />;
}
