import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, Text } from '../../components/ui';
import { formatDateRange } from '../../helpers/dates';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { colors, spacing } from '../../theme';
import { splitTimezone } from './timezones';

type Props = { onPress: () => void };

export function EventDetailsCard({ onPress }: Props): ReactElement {
  const { name, startDate, endDate, timezone, alertRadiusM } = useOpenEvent();

  return (
    <Card variant="panel" aria-label={`Edit event details, ${name}`} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="subtitle" tone="inverse" numberOfLines={3}>
            {name}
          </Text>
          <Text tone="panelSecondary">{formatDateRange(startDate, endDate)}</Text>
        </View>
        <Icon name="create-outline" size={24} color={colors.textInverse} />
      </View>
      <View style={styles.chips}>
        <Chip tone="panel" icon="globe-outline" label={`${splitTimezone(timezone).city} time`} />
        <Chip tone="panel" icon="radio-outline" label={`Alerts at ${alertRadiusM} m`} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
