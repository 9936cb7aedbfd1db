import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  getStageStatusChip,
  StageNumberTile,
  StageStatusChip,
  Text,
} from '../../components/ui';
import { formatLength } from '../../helpers/format';
import { formatStageTitle } from '../../helpers/labels';
import { useStageRoute } from '../../hooks/stages/useStageRoute';
import type { Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';

/** Below this width, divided by the font scale, the name takes the thumbnail's space. */
const THUMBNAIL_MIN_WIDTH_DP = 350;

type Props = { stage: Stage; onSelect: (stageId: string) => void };

export const StageCard = memo(function StageCard({ stage, onSelect }: Props): ReactElement {
  const { data: routePoints } = useStageRoute(stage);
  const { width, fontScale } = useWindowDimensions();
  const lengthText = formatLength(stage.lengthM);
  const isBlocked = stage.status === 'cleared' && stage.blockingIncidentCount > 0;

  return (
    <Card
      variant={isBlocked ? 'danger' : 'plain'}
      aria-label={`${formatStageTitle(stage)}, ${lengthText}, ${getStageStatusChip(stage).label}`}
      onPress={() => onSelect(stage.id)}
      style={styles.card}
    >
      <View style={styles.row}>
        <StageNumberTile number={stage.number} />
        <View style={styles.texts}>
          <Text isBold numberOfLines={2}>
            {stage.name}
          </Text>
          <Text variant="label" tone="secondary">
            {lengthText}
          </Text>
        </View>
        {width / fontScale >= THUMBNAIL_MIN_WIDTH_DP && (
          <RouteThumbnail routePoints={routePoints} />
        )}
        <View style={styles.status}>
          <StageStatusChip stage={stage} />
        </View>
      </View>
      {stage.status === 'cleared' && (
        <Text variant="label" tone={isBlocked ? 'danger' : 'success'}>
          {isBlocked
            ? 'Critical incident on a cleared stage. Cars may be running.'
            : 'Cleared: cars may start. Stay off the road.'}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, marginLeft: spacing.xs },
  status: { minWidth: 86, alignItems: 'flex-end' },
});
