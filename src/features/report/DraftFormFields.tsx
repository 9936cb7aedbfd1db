import { type ReactElement, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RowGroup, ToggleRow } from '../../components/ui';
import { inputLimits } from '../../services/api/inputLimits';
import { isHazardReport } from '../../services/reportDrafts/draftRules';
import type { DraftFields, ReportDraft } from '../../services/reportDrafts/types';
import { spacing } from '../../theme';
import { ChoiceGrid } from './ChoiceGrid';
import { DraftPhotoButton } from './DraftPhotoButton';
import { getHazardHint, hasMeasuredKm } from './draftText';
import { DraftTextField } from './DraftTextField';
import { KmField } from './KmField';
import { KmPrompt } from './KmPrompt';
import { SEVERITY_CHOICES, TYPE_CHOICES } from './reportChoices';

const DETAIL_MIN_WIDTH_DP = 100;
const NOTE_COUNTER_MIN_LENGTH = 200;

type Props = { draft: ReportDraft; control: Control<DraftFields>; alertRadiusM: number };

export function DraftFormFields({ draft, control, alertRadiusM }: Props): ReactElement {
  const severity = useController({ control, name: 'severity' }).field;
  const type = useController({ control, name: 'type' }).field;
  const hazardOverride = useController({ control, name: 'hazardOverride' }).field;
  // Only the km can be invalid, and its error needs the full width.
  const { isSubmitted, isSubmitSuccessful } = useFormState({ control });
  const isKmFieldWide = isSubmitted && !isSubmitSuccessful;
  // Decided once: a fix that arrives later must not move the tiles under the user's finger.
  const [hasKmPrompt] = useState(!hasMeasuredKm(draft));
  const detailWidth = DETAIL_MIN_WIDTH_DP * useWindowDimensions().fontScale;
  const detailStyle = { flexGrow: 1, flexBasis: detailWidth };

  return (
    <>
      {hasKmPrompt && <KmPrompt draft={draft} control={control} isFieldWide={isKmFieldWide} />}
      <ChoiceGrid
        title="Severity"
        choices={SEVERITY_CHOICES}
        value={severity.value}
        onChange={severity.onChange}
      />
      <ChoiceGrid
        title="What happened"
        choices={TYPE_CHOICES}
        value={type.value}
        onChange={type.onChange}
      />
      <RowGroup>
        <ToggleRow
          title="Warn other crews"
          subtitle={getHazardHint(draft, alertRadiusM)}
          isTitleBold
          value={isHazardReport(draft.fields)}
          onValueChange={hazardOverride.onChange}
        />
      </RowGroup>
      <View style={styles.details}>
        <DraftPhotoButton draft={draft} style={detailStyle} />
        <DraftTextField
          control={control}
          name="carNumber"
          label="Car number"
          placeholder="Car no."
          caption="Car no."
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={inputLimits.IncidentCreate.carNumber.maxLength}
          style={detailStyle}
        />
        {!hasKmPrompt && (
          <KmField
            control={control}
            stageLengthM={draft.stageLengthM}
            placeholder="Edit km"
            style={isKmFieldWide ? styles.fullRow : detailStyle}
          />
        )}
        <DraftTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Add a note"
          multiline
          submitBehavior="blurAndSubmit"
          maxLength={inputLimits.IncidentCreate.note.maxLength}
          hasCounter={draft.fields.note.length >= NOTE_COUNTER_MIN_LENGTH}
          style={styles.fullRow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
  fullRow: { width: '100%' },
});
