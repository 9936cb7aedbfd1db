import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, radius, spacing, touchTarget, typography } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> &
  FieldProps & {
    icon?: IconName;
    /** Shows the length of `value` against `maxLength`. */
    hasCounter?: boolean;
    isGloved?: boolean;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  hasCounter,
  isGloved,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { value = '', maxLength, multiline } = inputProps;
  const counter = hasCounter && (
    <Text variant="caption" tone="secondary" isTabular style={styles.counter}>
      {`${value.length}/${maxLength}`}
    </Text>
  );

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      error={error}
      hint={hint}
      footer={counter}
      style={style}
    >
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.textSecondary} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            multiline && styles.multilineInput,
            isGloved && styles.glovedInput,
          ]}
        />
      </View>
    </Field>
  );
}

const BORDER_WIDTH_DP = 2;
/** The input holds the padding, so that the whole box takes a tap. */
const INPUT_PADDING_DP = spacing.lg - BORDER_WIDTH_DP;

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH_DP,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.danger },
  // No lineHeight: iOS misaligns single-line input text that has one. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 56 - 2 * BORDER_WIDTH_DP,
    paddingHorizontal: INPUT_PADDING_DP,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { position: 'absolute', left: INPUT_PADDING_DP, pointerEvents: 'none' },
  inputAfterIcon: { paddingLeft: INPUT_PADDING_DP + 30 },
  glovedInput: { minHeight: touchTarget.gloved - 2 * BORDER_WIDTH_DP },
  multilineInput: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
