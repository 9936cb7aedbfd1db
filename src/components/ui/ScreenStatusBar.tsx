import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useIsScreenFocused } from './useIsScreenFocused';

type Props = { contentColor: 'light' | 'dark' };

/** Applies only while its screen has focus, because navigators keep other screens mounted. */
export function ScreenStatusBar({ contentColor }: Props): ReactElement | null {
  return useIsScreenFocused() ? <StatusBar style={contentColor} /> : null;
}
