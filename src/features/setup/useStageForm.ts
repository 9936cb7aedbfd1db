import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { type StageTarget, useSaveStage } from '../../hooks/stages/useSaveStage';
import { getErrorCode } from '../../lib/errors';
import { getErrorText } from '../../lib/errorText';
import type { Stage } from '../../services/api/types';
import { getStageDefaults, type StageFormValues } from './stageDefaults';
import { type RouteImport, useRouteImport } from './useRouteImport';

type StageFormState = Pick<UseFormReturn<StageFormValues>, 'control' | 'formState'> & {
  routeImport: RouteImport;
  isRouteMissing: boolean;
  hasUnsavedChanges: boolean;
  /** Calls `onSaved` once the stage is stored. A failure is reported through `formState`. */
  submitForm: (onSaved: () => void) => Promise<void>;
};

export function useStageForm(target: StageTarget, stages: Stage[]): StageFormState {
  const form = useForm({ defaultValues: getStageDefaults(target, stages) });
  const { mutateAsync: saveStage } = useSaveStage(target);
  const suggestedNameRef = useRef('');

  const routeImport = useRouteImport((suggestedName) => {
    form.clearErrors('root');
    const name = form.getValues('name').trim();
    if (name !== '' && name !== suggestedNameRef.current) return;
    suggestedNameRef.current = suggestedName;
    form.setValue('name', suggestedName, { shouldValidate: true });
  });
  const { importedRoute } = routeImport;
  const isRouteMissing = target.kind === 'add' && !importedRoute;

  async function saveValues({ number, name }: StageFormValues, onSaved: () => void): Promise<void> {
    const route = importedRoute && {
      gpx: importedRoute.file.content,
      routeIndex: importedRoute.routeIndex,
      reverse: importedRoute.isReversed,
    };
    try {
      await saveStage({ number: Number(number), name: name.trim(), route: route ?? undefined });
      onSaved();
    } catch (error) {
      if (getErrorCode(error) === 'stage_number_taken') {
        form.setError('number', { message: 'Already in use' }, { shouldFocus: true });
      } else form.setError('root', { message: getErrorText(error) });
    }
  }

  async function submitForm(onSaved: () => void): Promise<void> {
    if (isRouteMissing) {
      return form.setError('root', { message: 'Choose a GPX file with the stage’s route first.' });
    }
    await form.handleSubmit((values) => saveValues(values, onSaved))();
  }

  return {
    control: form.control,
    formState: form.formState,
    routeImport,
    isRouteMissing,
    hasUnsavedChanges: form.formState.isDirty || importedRoute !== null,
    submitForm,
  };
}
