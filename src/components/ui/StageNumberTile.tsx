import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Text } from './Text';

type Props = { number: number };

export function StageNumberTile({ number }: Props): ReactElement {
  return (
    <View style={styles.tile}>
      <Text variant="caption" isBold tone="panelSecondary" allowFontScaling={false}>
        SS
      </Text>
      <Text variant="heading" tone="inverse" allowFontScaling={false} style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.panel,
  },
  number: { lineHeight: 20 },
});
