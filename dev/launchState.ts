import { queryKeys } from '../src/lib/queryKeys';
import type { MemberEvent, Stage, User } from '../src/services/api/types';
import { createQueryClient, persistQueryCache } from '../src/services/cache/queryClient';
import type { TokenStorage } from '../src/services/device';
import { createPreferences, type PreferenceValues } from '../src/services/preferences';
import { createSelection } from '../src/services/selection';
import { createSession } from '../src/services/session';
import type { KeyValueStorage } from '../src/services/storage';

export type LaunchState = {
  session?: { token: string; user: User };
  /** The open event. */
  event?: MemberEvent;
  /** The opened stage. It requires `event`, and `stages` as that event's stages. */
  stageId?: string;
  stages?: Stage[];
  preferences?: Partial<PreferenceValues>;
};

/** The app reopens an event or a stage only if it finds the record in its cache. */
async function writeQueryCache(
  storage: KeyValueStorage,
  event: MemberEvent,
  stages?: Stage[],
): Promise<void> {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.events(), [event]);
  if (stages) queryClient.setQueryData(queryKeys.stages(event.id), stages);

  let onWrite = (): void => {};
  const written = new Promise<void>((resolve) => (onWrite = resolve));
  const { restored, unsubscribe } = persistQueryCache(queryClient, {
    ...storage,
    setItem: (key, value) => storage.setItem(key, value).then(onWrite),
  });
  await restored;
  // The persister writes the whole cache on any change.
  await queryClient.invalidateQueries({ queryKey: queryKeys.events() });
  await written;
  unsubscribe();
}

/** Stores, through the app's own services, the state that the app restores at its next start. */
export async function writeLaunchState(
  storage: KeyValueStorage,
  tokenStorage: TokenStorage,
  { session, event, stageId, stages, preferences }: LaunchState,
): Promise<void> {
  if (session) await createSession(storage, tokenStorage).signIn(session);
  if (preferences) createPreferences(storage).store.setState(preferences);
  if (!event) return;
  createSelection(storage).store.setState({ eventId: event.id, stageId: stageId ?? null });
  await writeQueryCache(storage, event, stageId ? stages : undefined);
}
