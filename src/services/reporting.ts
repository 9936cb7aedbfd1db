import { randomUUID } from 'expo-crypto';

import type { Incident } from './api/types';
import type { CoreServices } from './coreServices';
import { createReportDrafts } from './reportDrafts/reportDrafts';
import type { ReportDrafts } from './reportDrafts/types';
import { subscribeToFlushTriggers } from './reportQueue/flushTriggers';
import { createReportQueue } from './reportQueue/reportQueue';
import type { ReportQueue } from './reportQueue/types';
import { createUploader } from './reportQueue/uploader';
import { logStorageError } from './storage';
import type { LocationTracker } from './tracking/types';

export type ReportingServices = {
  reportQueue: ReportQueue;
  reportDrafts: ReportDrafts;
  disposeReporting: () => void;
};

export function createReportingServices(
  core: CoreServices,
  trackerStore: LocationTracker['store'],
): ReportingServices {
  const { api, uploadApi, eventCache, session, storage } = core;
  const { photoStorage } = core.device;
  const common = { storage, photoStorage, createId: randomUUID };

  const reportQueue = createReportQueue({
    ...common,
    sessionStore: session.store,
    upload: createUploader({ api, uploadApi, photoStorage }),
    onDelivered: (data: Incident) => eventCache.applyMessage({ type: 'incident.updated', data }),
  });
  const reportDrafts = createReportDrafts({ ...common, reportQueue, trackerStore });
  const unsubscribeTriggers = subscribeToFlushTriggers(reportQueue, core, trackerStore);
  // The queue repeats a failed load, and the drafts follow the one that succeeds.
  const unsubscribeLoad = reportQueue.store.subscribe(({ loadStatus }, previous) => {
    const hasJustLoaded = loadStatus === 'loaded' && previous.loadStatus !== 'loaded';
    if (hasJustLoaded) reportDrafts.load().catch(logStorageError);
  });
  void reportQueue.load();

  return {
    reportQueue,
    reportDrafts,
    disposeReporting() {
      unsubscribeTriggers();
      unsubscribeLoad();
      reportQueue.stop();
    },
  };
}
