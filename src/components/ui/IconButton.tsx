import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, shadows, touchTarget } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'plain' | 'inverse' | 'onPanel' | 'floating';

const ICON_COLORS: Record<Variant, string> = {
  plain: colors.text,
  inverse: colors.textInverse,
  onPanel: colors.textInverse,
  floating: colors.text,
};

type Props = {
  icon: IconName;
  /** The name for screen readers. */
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'standard' | 'gloved';
  color?: string;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'standard',
  color = ICON_COLORS[variant],
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: touchTarget[size], height: touchTarget[size] },
        variant === 'onPanel' && styles.onPanel,
        variant === 'floating' && styles.floating,
        style,
      ]}
    >
      <Icon name={icon} size={size === 'gloved' ? 28 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  onPanel: { backgroundColor: colors.panelRaised },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
});
