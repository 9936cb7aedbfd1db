import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

type Props = {
  icon: IconName;
  tone?: Tone;
  /** The large circle of an empty state, instead of a row's square. */
  isLarge?: boolean;
};

export function IconTile({ icon, tone = 'info', isLarge }: Props): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: background }]}>
      <Icon name={icon} size={isLarge ? 40 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  large: { width: 88, height: 88, borderRadius: radius.pill },
});
