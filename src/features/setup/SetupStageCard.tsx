import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ConfirmationSheet,
  ErrorText,
  StageNumberTile,
  StageStatusChip,
  Text,
  Touchable,
} from '../../components/ui';
import { getStageClearance } from '../../helpers/clearance';
import { formatLength } from '../../helpers/format';
import { formatStageCode, formatStageTitle } from '../../helpers/labels';
import { useClearance } from '../../hooks/clearance/useClearance';
import { useUpdateStage } from '../../hooks/stages/useUpdateStage';
import { useIsConnected } from '../../hooks/useIsConnected';
import { getErrorText } from '../../lib/errorText';
import type { Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import { type ClearancePhase, getStatusWarning, type SettableStatus } from './statusChange';
import { StatusSwitch } from './StatusSwitch';

function useClearancePhase(stage: Stage): ClearancePhase {
  const isConnected = useIsConnected();
  const { phase } = getStageClearance(stage, useClearance().data?.requests ?? []);
  return phase === 'idle' && !isConnected ? 'unknown' : phase;
}

type Props = { stage: Stage };

export const SetupStageCard = memo(function SetupStageCard({ stage }: Props): ReactElement {
  const navigation = useNavigation();
  const phase = useClearancePhase(stage);
  const { error, isPending, mutate, variables } = useUpdateStage(stage.id);
  const [confirmation, setConfirmation] = useState<{ status: SettableStatus; warning: string }>();
  const stageCode = formatStageCode(stage);
  // After a lost response, the stage itself shows that the change was stored.
  const hasFailed = error !== null && variables?.status !== stage.status;
  const actionLabel =
    confirmation?.status === 'live' ? `Set ${stageCode} live` : `Close ${stageCode}`;

  function selectStatus(status: SettableStatus): void {
    const warning = getStatusWarning(status, phase);
    if (warning) setConfirmation({ status, warning });
    else mutate({ status });
  }

  function confirmStatus(): void {
    mutate({ status: confirmation?.status });
    setConfirmation(undefined);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Edit ${formatStageTitle(stage)}, ${formatLength(stage.lengthM)}`}
          onPress={() => navigation.navigate('StageForm', { stageId: stage.id })}
          style={styles.stage}
        >
          <StageNumberTile number={stage.number} />
          <View style={styles.texts}>
            <Text isBold numberOfLines={3}>
              {stage.name}
            </Text>
            <Text variant="label" tone="secondary">
              {`${formatLength(stage.lengthM)} · `}
              <Text variant="label" tone="accent" isBold>
                Edit
              </Text>
            </Text>
            {stage.status === 'cleared' && <StageStatusChip stage={stage} />}
          </View>
        </Touchable>
        <StatusSwitch
          stage={stage}
          pendingStatus={isPending ? variables.status : null}
          onSelect={selectStatus}
        />
      </View>
      <ErrorText message={hasFailed ? getErrorText(error) : null} />
      {confirmation && (
        <ConfirmationSheet
          isVisible
          title={`${actionLabel}?`}
          message={confirmation.warning}
          confirmLabel={actionLabel}
          isDestructive
          onConfirm={confirmStatus}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // Takes the spare width. On a narrow screen the switch wraps and fills a line of its own.
  stage: {
    flexGrow: 1000,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
