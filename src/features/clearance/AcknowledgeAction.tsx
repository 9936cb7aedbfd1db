import { type ComponentProps, type ReactElement, useState } from 'react';

import { Banner, Button } from '../../components/ui';
import { useAcknowledgeRelease } from '../../hooks/clearance/useClearanceActions';
import { useTimeout } from '../../hooks/useTimeout';
import { getErrorText } from '../../lib/errorText';

/** The button appears unprompted, so a tap in this time was meant for what was there before. */
const ENABLE_DELAY_MS = 700;

type Props = { requestId: string; variant: ComponentProps<typeof Button>['variant'] };

export function AcknowledgeAction({ requestId, variant }: Props): ReactElement {
  const { error, isPending, mutate } = useAcknowledgeRelease(requestId);
  const [isEnabled, setIsEnabled] = useState(false);

  useTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);

  return (
    <>
      {error && <Banner tone="danger" title="Not confirmed" message={getErrorText(error)} />}
      <Button
        label="Acknowledge"
        variant={variant}
        size="gloved"
        isDisabled={!isEnabled}
        isPending={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
