import type { NavigationState } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

type StackState = { routes: { name: keyof RootStackParamList; params?: object }[] };

/** The stack that shows the open event and the opened stage. */
export function buildEventStack(stageId: string | null): StackState {
  const routes: StackState['routes'] = [{ name: 'Events' }, { name: 'EventTabs' }];
  if (stageId) routes.push({ name: 'StageMap', params: { stageId } });
  return { routes };
}

export function isEventStack(state: NavigationState | undefined): boolean {
  return state?.routes.some(({ name }) => name === 'EventTabs') ?? false;
}

/** A stage stays opened, and tracked, while other screens cover its map. */
export function getOpenedStageId(state: NavigationState | undefined): string | null {
  const route = state?.routes.filter(({ name }) => name === 'StageMap').pop();
  return (route?.params as RootStackParamList['StageMap'] | undefined)?.stageId ?? null;
}
