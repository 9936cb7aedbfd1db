import { type CSSProperties, type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { formatWallClock, parseWallClock } from '../../src/helpers/wallClock';
import type { DatePickerProps } from '../../src/services/device';
import { colors, fonts, radius, spacing, typography } from '../../src/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, timezone, onConfirm, onDismiss } = props;
  const [date, time] = formatWallClock(value, timezone).split(' ');
  const isDateMode = mode === 'date';
  const [text, setText] = useState(isDateMode ? date : time);
  const title = isDateMode ? 'Select date' : 'Select time';
  const minimumText =
    isDateMode && minimumDate ? formatWallClock(minimumDate, timezone).slice(0, 10) : '';
  const isValid = !!text && text >= minimumText;

  function confirmValue(): void {
    onConfirm(parseWallClock(isDateMode ? `${text} ${time}` : `${date} ${text}`, timezone));
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text style={styles.title}>{title}</Text>
          <input
            type={mode}
            aria-label={title}
            value={text}
            min={minimumText}
            onChange={(change) => setText(change.target.value)}
            style={inputStyle}
          />
          <View style={styles.actions}>
            <Pressable role="button" onPress={onDismiss}>
              <Text style={styles.action}>Cancel</Text>
            </Pressable>
            <Pressable role="button" disabled={!isValid} onPress={confirmValue}>
              <Text style={[styles.action, !isValid && styles.disabled]}>OK</Text>
            </Pressable>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: 0,
  borderRadius: radius.control,
  background: colors.field,
  color: colors.text,
  font: `22px ${fonts.semibold}`,
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: {
    width: 290,
    gap: spacing.lg,
    padding: spacing.gutter,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  title: { ...typography.heading, color: colors.text },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    ...typography.body,
    fontFamily: fonts.semibold,
    padding: spacing.md,
    color: colors.accent,
  },
  disabled: { color: colors.resolved },
});
