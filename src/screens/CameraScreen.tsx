import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function CameraScreen(): ReactElement {
  return <PageHeader title="Camera" />;
}
