import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string | null | undefined; isOnPanel?: boolean };

/** The error of a field or an action. Renders nothing without `message`. */
export function ErrorText({ message, isOnPanel }: Props): ReactElement | null {
  if (!message) return null;
  const color = isOnPanel ? colors.onPanel.danger : colors.danger;

  return (
    <View role="alert" aria-live="polite" style={styles.row}>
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
