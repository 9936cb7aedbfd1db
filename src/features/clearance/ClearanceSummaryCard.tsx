import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import type { StageClearance } from '../../helpers/clearance';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServerNow } from '../../hooks/useServerNow';
import type { Stage } from '../../services/api/types';
import { colors, spacing } from '../../theme';
import { AcknowledgeAction } from './AcknowledgeAction';
import { getClearanceSummary } from './clearanceSummary';
import { CloseStageAction } from './CloseStageAction';
import { DecisionAction } from './DecisionAction';
import { RequestAction } from './RequestAction';

type Props = { stage: Stage; stageClearance: StageClearance };

export function ClearanceSummaryCard({ stage, stageClearance }: Props): ReactElement {
  const { role } = useOpenEvent();
  const isConfirmed = useIsConnected();
  const nowMs = useServerNow();
  const summary = getClearanceSummary({ ...stageClearance, role, isConfirmed, nowMs });
  const { tone, action } = summary;
  const { isBlocked, latestRequest: request } = stageClearance;
  const secondaryTone = tone === 'panel' ? 'panelSecondary' : 'inverse';

  return (
    <Card
      variant="panel"
      style={[styles.card, { backgroundColor: colors[tone], borderColor: colors[tone] }]}
    >
      <View aria-live="polite" style={styles.texts}>
        <Text variant="overline" tone={secondaryTone}>
          {summary.overline}
        </Text>
        <Text role="heading" variant="title" tone="inverse">
          {summary.title}
        </Text>
        <Text tone={secondaryTone}>{summary.message}</Text>
      </View>
      {/* The key drops the sheet, the note and the error that belong to an earlier request. */}
      <Fragment key={request?.id}>
        {action === 'request' && <RequestAction stage={stage} isBlocked={isBlocked} />}
        {(action === 'decide' || action === 'withdraw') && request && (
          <DecisionAction request={request} isBlocked={isBlocked} />
        )}
        {action === 'acknowledge' && request && !isBlocked && (
          <AcknowledgeAction requestId={request.id} variant="primary" />
        )}
        {action === 'closeStage' && (
          <CloseStageAction stage={stage} variant={tone === 'panel' ? 'onPanel' : 'dark'} />
        )}
      </Fragment>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter },
  texts: { gap: spacing.xs },
});
