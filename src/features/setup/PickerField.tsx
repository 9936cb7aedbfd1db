import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, type FieldProps, Icon, type IconName, Text, Touchable } from '../../components/ui';
import { colors, radius, spacing } from '../../theme';

type Props = FieldProps & { value: string; icon: IconName; onPress: () => void };

/** Looks like a `TextField`, and opens a picker instead of the keyboard. */
export function PickerField({ value, icon, onPress, ...fieldProps }: Props): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={openPicker}
        style={styles.box}
      >
        <Icon name={icon} color={colors.textSecondary} />
        <Text style={styles.value}>{value}</Text>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingLeft: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
});
