import { type ReactElement, useState } from 'react';

import { Button, ConfirmationSheet } from '../../components/ui';
import { formatStageCode } from '../../helpers/labels';
import { useUpdateStage } from '../../hooks/stages/useUpdateStage';
import { getErrorText } from '../../lib/errorText';
import type { Stage } from '../../services/api/types';

type Props = { stage: Stage; variant: 'dark' | 'onPanel' };

export function CloseStageAction({ stage, variant }: Props): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { error, isPending, mutate } = useUpdateStage(stage.id);

  return (
    <>
      <Button label="Close stage" variant={variant} onPress={() => setIsSheetVisible(true)} />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title={`Close ${formatStageCode(stage)}?`}
        message="Every crew sees the stage as closed. Cars need a new release before they start."
        confirmLabel={`Close ${formatStageCode(stage)}`}
        isDestructive
        isPending={isPending}
        error={error && getErrorText(error)}
        onConfirm={() => mutate({ status: 'closed' })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
