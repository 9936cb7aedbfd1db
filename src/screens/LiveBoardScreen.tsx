import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function LiveBoardScreen(): ReactElement {
  return <PageHeader title="LiveBoard" />;
}
