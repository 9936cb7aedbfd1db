import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ErrorText, Icon, type IconName, Text, Touchable } from '../../components/ui';
import { colors, radius, spacing } from '../../theme';

type Props = {
  label: string;
  value: string;
  icon: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Looks like a `TextField`, and opens a picker instead of the keyboard. */
export function PickerField(props: Props): ReactElement {
  const { label, value, icon, hint, error, onPress, style } = props;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="secondary" aria-hidden>
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${value}`} onPress={openPicker} style={styles.box}>
        <Icon name={icon} color={colors.textSecondary} />
        <Text style={styles.value}>{value}</Text>
      </Touchable>
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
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
