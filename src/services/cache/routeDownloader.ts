import { type ApiClient, unwrap } from '../api/client';
import type { StageRoute } from '../api/types';
import type { Selection } from '../selection';

/** All of an event's routes at once would fill a slow link until every request timed out. */
const MAX_CONCURRENT_DOWNLOADS = 2;

export type RouteDownloader = { downloadRoute: (stageId: string) => Promise<StageRoute> };

/** Downloads routes in the order of the calls, except that the opened stage's route goes first. */
export function createRouteDownloader(api: ApiClient, selection: Selection): RouteDownloader {
  const pendingDownloads: { stageId: string; start: () => void }[] = [];
  let activeCount = 0;

  function startNextDownload(): void {
    if (activeCount >= MAX_CONCURRENT_DOWNLOADS) return;
    const openedStageId = selection.store.getState().stageId;
    const openedIndex = pendingDownloads.findIndex(({ stageId }) => stageId === openedStageId);
    const [download] = pendingDownloads.splice(Math.max(openedIndex, 0), 1);
    if (!download) return;
    activeCount += 1;
    download.start();
  }

  return {
    async downloadRoute(stageId) {
      await new Promise<void>((start) => {
        pendingDownloads.push({ stageId, start });
        startNextDownload();
      });
      try {
        return await unwrap(api.GET('/stages/{stageId}/route', { params: { path: { stageId } } }));
      } finally {
        activeCount -= 1;
        startNextDownload();
      }
    },
  };
}
