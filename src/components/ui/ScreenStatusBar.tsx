import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactElement, useContext } from 'react';

import { useIsScreenFocused } from './useIsScreenFocused';

/** True while a dark bar above the navigator lies under the status bar instead of the screen. */
export const IsUnderDarkBarContext = createContext(false);

type Props = { contentColor: 'light' | 'dark' };

/** Applies only while its screen has focus, because navigators keep other screens mounted. */
export function ScreenStatusBar({ contentColor }: Props): ReactElement | null {
  const isUnderDarkBar = useContext(IsUnderDarkBarContext);
  return useIsScreenFocused() ? (
    <StatusBar style={isUnderDarkBar ? 'light' : contentColor} />
  ) : null;
}
