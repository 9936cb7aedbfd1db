import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, RoleBadge, Text } from '../../components/ui';
import { formatDateRange } from '../../helpers/dates';
import { formatCount, joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import type { MemberEvent } from '../../services/api/types';
import { colors, PINNED_TEXT_MAX_FONT_SCALE, spacing } from '../../theme';

type Props = { event: MemberEvent; onPress: () => void };

export function TodayEventCard({ event, onPress }: Props): ReactElement {
  return (
    <Card variant="panel" onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Chip label="Today" tone="panel" dotColor={colors.onPanel.success} />
        <Text
          variant="label"
          tone="panelSecondary"
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          style={styles.roleLabel}
        >
          {ROLE_LABELS[event.role]}
        </Text>
        <RoleBadge role={event.role} isOnPanel />
      </View>
      <View>
        <Text variant="title" tone="inverse" numberOfLines={3}>
          {event.name}
        </Text>
        <Text tone="panelSecondary">
          {joinDetails(
            formatDateRange(event.startDate, event.endDate),
            formatCount(event.stageCount, 'stage'),
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  roleLabel: { flexGrow: 1, textAlign: 'right' },
});
