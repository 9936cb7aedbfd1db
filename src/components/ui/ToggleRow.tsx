import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isTitleBold'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it can be hit in gloves. */
export function ToggleRow({ value, onValueChange, ...rowProps }: Props): ReactElement {
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inactive },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.card },
});
