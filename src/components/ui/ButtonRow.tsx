import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';

const MIN_CELL_WIDTH_DP = 104;

type Props = { children: ReactNode };

/** Lays out its children side by side with equal widths, or stacked when large text needs it. */
export function ButtonRow({ children }: Props): ReactElement {
  const flexBasis = MIN_CELL_WIDTH_DP * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1 },
});
