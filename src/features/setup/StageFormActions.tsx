import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmationSheet, Row, RowGroup } from '../../components/ui';
import { formatStageCode, formatStageTitle } from '../../helpers/labels';
import { useDeleteStage } from '../../hooks/stages/useDeleteStage';
import { getErrorText } from '../../lib/errorText';
import type { StackScreenProps } from '../../navigation/routes';
import type { Stage } from '../../services/api/types';

type Props = { stage: Stage; onDeleted: () => void };

export function StageFormActions({ stage, onDeleted }: Props): ReactElement {
  const navigation = useNavigation<StackScreenProps<'StageForm'>['navigation']>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { error, isPending, mutateAsync, reset } = useDeleteStage(stage);

  function requestConfirmation(): void {
    reset();
    setIsConfirming(true);
  }

  // The deletion unmounts this component, which would skip the callbacks of `mutate`. A failure is
  // shown through `error`.
  const deleteStage = (): void => void mutateAsync().then(onDeleted, () => {});

  return (
    <>
      <RowGroup>
        <Row
          icon="repeat"
          title="Add another run"
          subtitle="Same route, new number"
          onPress={() => navigation.replace('StageForm', { stageId: stage.id, isAnotherRun: true })}
        />
        {stage.hasHistory ? (
          <Row
            icon="trash-outline"
            tone="neutral"
            title="Can’t be deleted"
            subtitle="It has incidents or clearance history"
          />
        ) : (
          <Row
            icon="trash-outline"
            tone="danger"
            title="Delete stage"
            trailing={null}
            onPress={requestConfirmation}
          />
        )}
      </RowGroup>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={`Delete ${formatStageTitle(stage)}?`}
        message="It disappears for every crew. It comes back if a report for it is still waiting on someone’s phone."
        confirmLabel={`Delete ${formatStageCode(stage)}`}
        isDestructive
        isPending={isPending}
        error={error && getErrorText(error)}
        onConfirm={deleteStage}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
