import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useHasIllustrationSpace } from './useHasIllustrationSpace';

type Props = {
  icon?: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next action, at full width below the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function EmptyState({ icon, title, message, tone, children, style }: Props): ReactElement {
  const hasIllustrationSpace = useHasIllustrationSpace();

  return (
    <View style={[styles.state, style]}>
      {icon && hasIllustrationSpace && <IconTile icon={icon} tone={tone} isLarge />}
      <View style={styles.texts}>
        <Text role="heading" variant="subtitle" isCentered>
          {title}
        </Text>
        <Text tone="secondary" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 420, gap: spacing.sm },
});
