import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { SheetHost } from '../components/ui';
import { useServices } from '../context/ServicesContext';
import { AlertHost } from '../features/alerts/AlertHost';
import { useOptionalOpenEvent } from '../hooks/events/useOpenEvent';
import { colors } from '../theme';
import { buildEventStack, getOpenedStageId } from './navigationState';
import { RootStack } from './RootStack';

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

/** Keeps the navigation stack and the stored selection of event and stage in step. */
export function RootNavigator(): ReactElement {
  const { openEvent, selection } = useServices();
  const navigationRef = useNavigationContainerRef();
  const eventId = useOptionalOpenEvent()?.id;
  const [initialState] = useState(() =>
    eventId ? buildEventStack(openEvent.store.getState()) : undefined,
  );

  useEffect(() => {
    if (!eventId || !navigationRef.isReady()) return;
    if (navigationRef.getRootState()?.routes.some(({ name }) => name === 'EventTabs')) return;
    navigationRef.reset(buildEventStack({ openedStage: null }));
  }, [eventId, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={(state) => selection.setOpenedStage(getOpenedStageId(state))}
    >
      <AlertHost>
        <SheetHost>
          <RootStack />
        </SheetHost>
      </AlertHost>
    </NavigationContainer>
  );
}
