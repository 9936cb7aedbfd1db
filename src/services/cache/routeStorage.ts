import type { StageRoute } from '../api/types';
import { type KeyValueStorage, logStorageError } from '../storage';

/** One storage key per route, since Android cannot read back a value above about 2 MB. */
export type RouteStorage = {
  readRoute: (eventId: string, stageId: string) => Promise<StageRoute | null>;
  writeRoute: (eventId: string, route: StageRoute) => Promise<void>;
  /** Without `eventId`, removes the routes of every event. */
  removeRoutes: (eventId?: string) => Promise<void>;
};

const KEY_PREFIX = 'route:';

const toStorageKey = (eventId: string, stageId: string): string =>
  `${KEY_PREFIX}${eventId}:${stageId}`;

export function createRouteStorage(storage: KeyValueStorage): RouteStorage {
  return {
    async readRoute(eventId, stageId) {
      try {
        return JSON.parse((await storage.getItem(toStorageKey(eventId, stageId))) ?? 'null');
      } catch (error) {
        logStorageError(error);
        return null;
      }
    },
    writeRoute: (eventId, route) =>
      storage
        .setItem(toStorageKey(eventId, route.stageId), JSON.stringify(route))
        .catch(logStorageError),
    async removeRoutes(eventId = '') {
      try {
        const keys = await storage.getAllKeys();
        await storage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX + eventId)));
      } catch (error) {
        logStorageError(error);
      }
    },
  };
}
