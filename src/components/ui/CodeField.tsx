import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { ErrorText } from './ErrorText';
import { CODE_LENGTH, normalizeCode, type CodeKind } from './normalizeCode';
import { Text } from './Text';

const KEYBOARD_PROPS: Record<CodeKind, TextInputProps> = {
  digits: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { autoCapitalize: 'characters', autoComplete: 'off' },
};

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** The name for screen readers. */
  label: string;
  kind: CodeKind;
  value: string;
  onChangeText: (code: string) => void;
  error?: string | null;
};

/** One box per character under a single transparent input, so that paste and autofill work. */
export function CodeField({
  label,
  kind,
  value,
  onChangeText,
  error,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                !!error && styles.invalidBox,
              ]}
            >
              <Text variant="subtitle">{value.charAt(index)}</Text>
            </View>
          ))}
        </View>
        {/* No maxLength: it would truncate a pasted "K7M-4QX" before the dash is removed. */}
        <TextInput
          {...KEYBOARD_PROPS[kind]}
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChangeText(normalizeCode(text, kind))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          caretHidden
          returnKeyType="done"
          style={styles.input}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01. The tiny font puts the caret
  // after the last character wherever the user taps.
  input: { position: 'absolute', inset: 0, opacity: 0.02, fontSize: 1, color: colors.transparent },
});
