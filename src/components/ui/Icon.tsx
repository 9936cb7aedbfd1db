import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Hidden from screen readers: the control or text beside an icon carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
