import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, SeverityIcon, Text } from '../../components/ui';
import type { Incident, Role, Stage } from '../../services/api/types';
import { colors, spacing } from '../../theme';
import { getIncidentRowState } from './incidentRowState';
import { RowFlash } from './RowFlash';

type Props = {
  incident: Incident;
  /** Adds the stage's code. Omit it in a list of one stage's incidents. */
  stage?: Stage;
  viewerRole: Role;
  /** The server's time, from `useServerNow`. */
  nowMs: number;
  /** Flashes the row once. */
  isFlashing?: boolean;
  onPress: (incidentId: string) => void;
};

/** With less room than this beside the chip, the chip moves below the title. */
const MIN_TITLE_WIDTH_DP = 100;

export const IncidentRow = memo(function IncidentRow({
  incident,
  stage,
  viewerRole,
  nowMs,
  isFlashing,
  onPress,
}: Props): ReactElement {
  const row = getIncidentRowState(incident, stage, viewerRole, nowMs);
  const isResolved = incident.status === 'resolved';

  return (
    <Card
      aria-label={row.accessibilityLabel}
      variant={row.emphasis === 'none' ? 'plain' : 'danger'}
      onPress={() => onPress(incident.id)}
      style={[styles.row, row.emphasis === 'alarm' && styles.alarm]}
    >
      {isFlashing && <RowFlash color={colors.severity[incident.severity]} />}
      <SeverityIcon severity={incident.severity} isResolved={isResolved} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.title}>
            <Text isBold tone={isResolved ? 'secondary' : 'primary'} style={styles.titleText}>
              {row.title}
            </Text>
            {row.emphasis === 'response' && <Icon name="flash" size={16} color={colors.danger} />}
            {incident.photoKey && <Icon name="camera" size={16} color={colors.textSecondary} />}
          </View>
          <Chip {...row.chip} />
        </View>
        <Text variant="label" tone="secondary" isTabular>
          {row.subtitle}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
  },
  alarm: { backgroundColor: colors.dangerTint },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TITLE_WIDTH_DP,
  },
  titleText: { flexShrink: 1 },
});
