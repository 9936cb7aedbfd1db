import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ConfirmationSheet, TextField } from '../../components/ui';
import { getErrorText } from '../../lib/errorText';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  fieldLabel: string;
  maxLength: number;
  /** Makes the text mandatory, and is shown when it is missing. */
  requiredMessage?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: { isPending: boolean; error: Error | null };
  /** Replaces the general text of the mutation's error. */
  errorText?: string;
  onConfirm: (note: string) => void;
  onClose: () => void;
};

/** Confirms a clearance step with a typed note. The text is kept while the sheet is closed. */
export function NoteSheet({
  fieldLabel,
  maxLength,
  requiredMessage,
  mutation,
  errorText,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });

  return (
    <ConfirmationSheet
      {...sheetProps}
      isPending={mutation.isPending}
      error={mutation.error && (errorText ?? getErrorText(mutation.error))}
      onConfirm={() => void handleSubmit(({ note }) => onConfirm(note.trim()))()}
    >
      <Controller
        control={control}
        name="note"
        rules={{ validate: (note) => note.trim() !== '' || requiredMessage }}
        render={({ field, fieldState }) => (
          <TextField
            label={fieldLabel}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            maxLength={maxLength}
            hasCounter
            multiline
          />
        )}
      />
    </ConfirmationSheet>
  );
}
