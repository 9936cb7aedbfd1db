import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text } from '../../components/ui';
import type { DraftFields, ReportDraft } from '../../services/reportDrafts/types';
import { colors, spacing } from '../../theme';
import { getKmPrompt, hasMeasuredKm } from './draftText';
import { KmField } from './KmField';

type Props = { draft: ReportDraft; control: Control<DraftFields>; isFieldWide: boolean };

/** The km field at the top of the form, for a report whose km was not measured at the tap. */
export function KmPrompt({ draft, control, isFieldWide }: Props): ReactElement {
  const { title, message } = getKmPrompt(draft);
  const tone = hasMeasuredKm(draft) ? 'success' : 'warning';

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.texts}>
        <View style={styles.titleRow}>
          <Icon name="locate" size={18} color={colors[tone]} />
          <Text isBold tone={tone} style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="label" tone="secondary">
          {message}
        </Text>
      </View>
      <KmField
        control={control}
        stageLengthM={draft.stageLengthM}
        placeholder="Km"
        style={isFieldWide ? styles.wideField : styles.field}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  texts: { flex: 1, paddingLeft: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  field: { width: '30%' },
  wideField: { width: '100%' },
});
