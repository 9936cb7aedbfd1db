import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, ErrorText, PageHeader, Screen, useUnsavedChangesGuard } from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ApiError } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import { inputLimits } from '../../services/api/inputLimits';
import type { EventCreate } from '../../services/api/types';
import { spacing } from '../../theme';
import { EventDateFields } from './EventDateFields';
import { type EventFormValues, toEventInput } from './eventFormValues';
import { buildIntegerRules, buildRequiredRules } from './fieldRules';
import { FormTextField } from './FormTextField';
import { TimezoneField } from './TimezoneField';

const { name: NAME_LIMITS, alertRadiusM: RADIUS_LIMITS } = inputLimits.EventCreate;
const NAME_RULES = buildRequiredRules('Enter the event’s name.');
const RADIUS_RULES = buildIntegerRules(
  RADIUS_LIMITS,
  `Enter a radius from ${RADIUS_LIMITS.minimum} to ${RADIUS_LIMITS.maximum} m.`,
);

type Props<Result> = {
  title: string;
  subtitle: string;
  submitLabel: string;
  defaultValues: EventFormValues;
  saveEvent: (input: EventCreate) => Promise<Result>;
  /** Navigates away from the form. */
  onSaved: (result: Result) => void;
};

export function EventForm<Result>(props: Props<Result>): ReactElement {
  const { title, subtitle, submitLabel, defaultValues, saveEvent, onSaved } = props;
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues });
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(formState.isDirty);
  const closeScreen = useCloseScreen();

  const submitForm = handleSubmit(async (values) => {
    try {
      const result = await saveEvent(toEventInput(values));
      disableGuard();
      onSaved(result);
    } catch (error) {
      // A phone can report a timezone, such as "GMT+01:00", that is not an IANA name.
      if (error instanceof ApiError && error.fields?.timezone) {
        setError('timezone', { message: 'Choose a timezone from the list.' });
      } else setError('root', { message: getErrorText(error) });
    }
  });

  return (
    <Screen
      header={<PageHeader title={title} subtitle={subtitle} onBack={closeScreen} />}
      contentStyle={{ gap: spacing.lg }}
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button label={submitLabel} isPending={formState.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Event name"
        autoCapitalize="words"
        returnKeyType="done"
        maxLength={NAME_LIMITS.maxLength}
      />
      <EventDateFields control={control} />
      <Controller
        control={control}
        name="timezone"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TimezoneField value={value} error={error?.message} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="alertRadiusM"
        rules={RADIUS_RULES}
        label="Alert radius in metres"
        icon="radio-outline"
        hint="Crews are warned this far before a hazard."
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      {discardSheet}
    </Screen>
  );
}
