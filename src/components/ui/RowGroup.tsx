import { Children, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Card } from './Card';

type Props = Pick<ComponentProps<typeof Card>, 'children' | 'variant' | 'style'>;

/** A card of `Row` elements with a divider between neighbours. */
export function RowGroup({ children, variant, style }: Props): ReactElement {
  return (
    <Card variant={variant} style={[styles.group, style]}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
