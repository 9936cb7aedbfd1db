import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string | null | undefined; isOnPanel?: boolean };

/** The error of a field or an action. Renders nothing without `message`. */
export function ErrorText({ message, isOnPanel }: Props): ReactElement | null {
  // iOS has no live regions, so the error is announced explicitly.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  const color = isOnPanel ? colors.onPanel.danger : colors.danger;

  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color={color} />
      <Text variant="label" style={[styles.message, { color }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
