import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Chip, getStageStatusChip, StageNumberTile, Text } from '../../components/ui';
import { CLEARED_STATE_TEXTS, getClearedState } from '../../helpers/clearedStage';
import { formatLength } from '../../helpers/format';
import { formatStageTitle } from '../../helpers/labels';
import { useStageRoute } from '../../hooks/stages/useStageRoute';
import type { Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';

// On a narrow screen, with large text or beside a long name, the name takes the thumbnail's space.
const THUMBNAIL_MIN_WIDTH_DP = 350;
const THUMBNAIL_MAX_NAME_LENGTH = 22;
/** With less room than this for the name at normal text size, the chip moves below it. */
const MIN_NAME_WIDTH_DP = 64;

const CLEARED_TONES = { confirmed: 'success', unconfirmed: 'warning', blocked: 'danger' } as const;

type Props = { stage: Stage; isConnected: boolean; onSelect: (stageId: string) => void };

export const StageCard = memo(function StageCard({
  stage,
  isConnected,
  onSelect,
}: Props): ReactElement {
  const { data: routePoints } = useStageRoute(stage);
  const { width, fontScale } = useWindowDimensions();
  const lengthText = formatLength(stage.lengthM);
  const chip = getStageStatusChip(stage, isConnected);
  const clearedState = getClearedState(stage, isConnected);
  const hasThumbnail =
    width / fontScale >= THUMBNAIL_MIN_WIDTH_DP && stage.name.length <= THUMBNAIL_MAX_NAME_LENGTH;

  return (
    <Card
      variant={clearedState === 'blocked' ? 'danger' : 'plain'}
      aria-label={`${formatStageTitle(stage)}, ${lengthText}, ${chip.label}`}
      onPress={() => onSelect(stage.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <StageNumberTile number={stage.number} />
        <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH_DP * fontScale }]}>
          <Text isBold numberOfLines={3}>
            {stage.name}
          </Text>
          <Text variant="label" tone="secondary">
            {lengthText}
          </Text>
        </View>
        {hasThumbnail && <RouteThumbnail routePoints={routePoints} width={42} />}
        <View style={styles.status}>
          <Chip {...chip} />
        </View>
      </View>
      {clearedState && (
        <Text variant="label" tone={CLEARED_TONES[clearedState]}>
          {CLEARED_STATE_TEXTS[clearedState]}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, marginLeft: spacing.xs },
  status: { minWidth: 90, marginLeft: 'auto', alignItems: 'flex-end' },
});
