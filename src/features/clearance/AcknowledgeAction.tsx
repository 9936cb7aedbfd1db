import type { ComponentProps, ReactElement } from 'react';

import { Banner, Button } from '../../components/ui';
import { useAcknowledgeRelease } from '../../hooks/clearance/useClearanceActions';
import { getErrorText } from '../../lib/errorText';

type Props = { requestId: string; variant: ComponentProps<typeof Button>['variant'] };

export function AcknowledgeAction({ requestId, variant }: Props): ReactElement {
  const { error, isPending, mutate } = useAcknowledgeRelease(requestId);

  return (
    <>
      {error && <Banner tone="danger" title="Not confirmed" message={getErrorText(error)} />}
      <Button
        label="Acknowledge"
        variant={variant}
        size="gloved"
        isPending={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
