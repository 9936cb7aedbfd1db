import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, RoleBadge, Text } from '../../components/ui';
import { joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import type { Incident } from '../../services/api/types';
import { colors, spacing } from '../../theme';
import {
  describePositionSource,
  listIncidentChips,
  listPositionWarnings,
} from './incidentDetailState';

type Props = { incident: Incident; nowMs: number };

export function IncidentSummary({ incident, nowMs }: Props): ReactElement {
  return (
    <>
      <View style={styles.chips}>
        {listIncidentChips(incident, nowMs).map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </View>
      <Card style={styles.card}>
        <View style={styles.line}>
          <RoleBadge role={incident.reporterRole} />
          <Text variant="label" tone="secondary" style={styles.text}>
            {joinDetails(ROLE_LABELS[incident.reporterRole], describePositionSource(incident))}
          </Text>
        </View>
        {incident.note ? <Text selectable>{incident.note}</Text> : null}
        {listPositionWarnings(incident).map((warning) => (
          <View key={warning} style={styles.line}>
            <Icon name="alert-circle" size={18} color={colors.warning} />
            <Text variant="label" tone="warning" style={styles.text}>
              {warning}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
