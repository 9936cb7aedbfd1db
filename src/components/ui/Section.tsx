import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

type Props = { title: string; children?: ReactNode };

/** An upper-case label above its children. */
export function Section({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" tone="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
