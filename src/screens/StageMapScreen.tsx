import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function StageMapScreen(): ReactElement {
  return <PageHeader title="StageMap" />;
}
