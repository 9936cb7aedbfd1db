import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, ErrorText, Screen, useUnsavedChangesGuard } from '../../components/ui';
import type { StageTarget } from '../../hooks/stages/useSaveStage';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { inputLimits } from '../../services/api/inputLimits';
import type { Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import { buildIntegerRules, buildRequiredRules } from './fieldRules';
import { FormTextField } from './FormTextField';
import { RouteField } from './RouteField';
import { StageFormActions } from './StageFormActions';
import { useStageForm } from './useStageForm';

const { name: NAME_LIMITS, number: NUMBER_LIMITS } = inputLimits.StageCreate;
const NAME_RULES = buildRequiredRules('Enter the stage’s name.');
const NUMBER_RULES = buildIntegerRules(
  NUMBER_LIMITS,
  `${NUMBER_LIMITS.minimum} to ${NUMBER_LIMITS.maximum}`,
);

const NUMBER_LABEL_WIDTH_DP = 56;

type Props = { header: ReactNode; target: StageTarget; stages: Stage[] };

export function StageForm({ header, target, stages }: Props): ReactElement {
  const form = useStageForm(target, stages);
  const { control, formState, routeImport } = form;
  const { discardSheet, disableGuard } = useUnsavedChangesGuard(form.hasUnsavedChanges);
  const closeScreen = useCloseScreen();
  const { fontScale } = useWindowDimensions();

  function closeForm(): void {
    disableGuard();
    closeScreen();
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorText message={formState.errors.root?.message} />
          <Button
            label="Save stage"
            variant={form.isRouteMissing ? 'secondary' : 'primary'}
            isPending={formState.isSubmitting}
            isDisabled={routeImport.pendingFileName !== null}
            onPress={() => form.submitForm(closeForm)}
          />
        </>
      }
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="number"
          rules={NUMBER_RULES}
          label="Number"
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          style={[styles.numberField, { minWidth: NUMBER_LABEL_WIDTH_DP * fontScale }]}
        />
        <FormTextField
          control={control}
          name="name"
          rules={NAME_RULES}
          label="Name"
          placeholder={target.kind === 'add' ? 'Filled in from the file' : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={NAME_LIMITS.maxLength}
          style={styles.nameField}
        />
      </View>
      <RouteField target={target} routeImport={routeImport} />
      {target.kind === 'edit' && <StageFormActions stage={target.stage} onDeleted={closeForm} />}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  fields: { flexDirection: 'row', gap: spacing.md },
  numberField: { width: 88 },
  nameField: { flex: 1 },
});
