import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { SheetHost } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { AlertHost } from '../features/alerts/AlertHost';
import { DoubleTapGuard } from '../features/report/DoubleTapGuard';
import { useOptionalOpenEvent } from '../hooks/events/useOpenEvent';
import { colors } from '../theme';
import { buildEventStack, getOpenedStageId, isEventStack } from './navigationState';
import { RootStack } from './RootStack';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

/** Synchronises the navigation stack with the stored selection of event and stage. */
export function RootNavigator(): ReactElement {
  const { selection } = useServices();
  const navigationRef = useNavigationContainerRef();
  const eventId = useOptionalOpenEvent()?.id;
  const [initialState] = useState(() =>
    eventId ? buildEventStack(selection.store.getState().stageId) : undefined,
  );

  useEffect(() => {
    if (!eventId || !navigationRef.isReady()) return;
    if (isEventStack(navigationRef.getRootState())) return;
    navigationRef.reset(buildEventStack(selection.store.getState().stageId));
  }, [eventId, navigationRef, selection]);

  // Without a cache the event loads after the start, and its stored stage must last until then.
  function handleStateChange(state: NavigationState | undefined): void {
    if (isEventStack(state)) selection.setOpenedStage(getOpenedStageId(state));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={handleStateChange}
    >
      <AlertHost>
        <SheetHost>
          <RootStack />
        </SheetHost>
      </AlertHost>
      <DoubleTapGuard />
    </NavigationContainer>
  );
}
