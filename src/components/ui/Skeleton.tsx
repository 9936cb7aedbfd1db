import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Card } from './Card';

type Props = { height: number; width?: DimensionValue };

export function Skeleton({ height, width = '100%' }: Props): ReactElement {
  return <View style={[styles.block, { height, width }]} />;
}

type ListProps = { rowCount?: number };

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4 }: ListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton height={44} width={44} />
          <View style={styles.lines}>
            <Skeleton height={14} width="65%" />
            <Skeleton height={12} width="40%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.control, backgroundColor: colors.field },
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});
