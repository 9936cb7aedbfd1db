import type { ReactElement } from 'react';

import { PageHeader } from '../components/ui';

export function CrashScreen(_props: { onRestart: () => void }): ReactElement {
  return <PageHeader title="Crash" />;
}
