import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function IncidentPhotoScreen(): ReactElement {
  return <PageHeader title="IncidentPhoto" />;
}
