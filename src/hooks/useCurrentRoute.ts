import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

export type CurrentRoute = { name: string; params?: { stageId?: string; incidentId?: string } };

/** The focused screen, for components that render outside the navigators. */
export function useCurrentRoute(): CurrentRoute | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<CurrentRoute>();
  useEffect(
    () => container?.addListener('state', () => setRoute(container.getCurrentRoute())),
    [container],
  );
  return route;
}
