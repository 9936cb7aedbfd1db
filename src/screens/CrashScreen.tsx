import type { ReactElement } from 'react';

import { Banner, Button, EmptyState, PageHeader, Screen } from '../components/ui';

type Props = {
  onRestart: () => void;
  /** Restarts without the open event, for an error that repeats on its screen. */
  onRestartAtEvents: () => void;
};

/** The error boundary's fallback. It uses no service, since one of them may be the cause. */
export function CrashScreen({ onRestart, onRestartAtEvents }: Props): ReactElement {
  return (
    <Screen
      header={<PageHeader title="Stagewatch" />}
      footer={
        <>
          <Banner tone="warning" icon="radio" title="Something urgent? Use the radio." />
          <Button label="Restart" icon="refresh" size="gloved" onPress={onRestart} />
          <Button label="Go to Events" variant="link" onPress={onRestartAtEvents} />
        </>
      }
    >
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your queued reports are kept and still being sent. Restart to carry on."
      />
    </Screen>
  );
}
