import { createStore } from 'zustand/vanilla';

import {
  buildEvent,
  buildFix,
  buildStage,
  buildUser,
  STAGE_ID,
  USER_ID,
} from '../../../../__integration__/support/factories';
import { advanceClock, installFakeClock } from '../../../../__integration__/support/fakeClock';
import { createFakeDevice } from '../../../../__integration__/support/fakeDevice';
import { createListeners } from '../../../lib/listeners';
import type { PositionFix } from '../../../lib/position';
import { createCoreServices } from '../../coreServices';
import { DEFAULT_FIELDS } from '../../reportDrafts/draftRules';
import type { DraftFields } from '../../reportDrafts/types';
import { createReportingServices } from '../../reporting';
import type { TrackerState } from '../../tracking/types';
import { getReportContext } from '../reportContext';
import { createIncidentServer, getToken } from './incidentServer';
import { createMemoryStorage } from './memoryStorage';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

export const REPORT_CONTEXT = getReportContext(buildEvent(), buildStage());

/** Runs the real reporting and core services, signed in, on a fake phone with fake timers. */
export async function startReporting({ storageLatencyMs = 0 } = {}) {
  installFakeClock();
  jest.clearAllTimers();
  const device = createFakeDevice();
  const server = createIncidentServer(device.server);
  const disk = createMemoryStorage(storageLatencyMs);
  const readyListeners = createListeners();
  const trackerStore = createStore<TrackerState>(() => ({
    stageId: STAGE_ID,
    status: 'searching',
    position: null,
    movement: null,
  }));

  function launchProcess() {
    const { storage, disconnect } = disk.connect();
    const core = createCoreServices(device, storage);
    const connection = { ...core.connection, onReady: readyListeners.subscribe };
    return { core, disconnect, ...createReportingServices({ ...core, connection }, trackerStore) };
  }

  const app = {
    ...launchProcess(),
    device,
    server,
    disk,
    trackerStore,
    emitSocketReady: readyListeners.emit,
    getEntries: () => app.reportQueue.store.getState().entries,
    getDrafts: () => app.reportDrafts.store.getState().drafts,
    getUserId: () => app.core.session.store.getState().user?.id,

    async signIn(userId = USER_ID) {
      const user = buildUser({ id: userId });
      app.core.session.store.setState({ status: 'signedIn', user, token: getToken(userId) });
      await advanceClock(storageLatencyMs * 3);
    },

    /** Kills the process and starts another for the same user. */
    async restart() {
      const userId = app.getUserId();
      app.disconnect();
      app.disposeReporting();
      app.core.disposeCore();
      Object.assign(app, launchProcess());
      await (userId ? app.signIn(userId) : advanceClock(storageLatencyMs * 3));
    },

    emitPosition(distanceFromStartM: number, overrides: Partial<PositionFix> = {}) {
      const fix = buildFix(distanceFromStartM, overrides);
      const position = { fix, distanceFromStartM, isOffRoute: false, heading: fix.heading };
      trackerStore.setState({ status: 'tracking', position });
    },

    tapReport({ isRadioCall = false } = {}) {
      const userId = app.getUserId()!;
      return app.reportDrafts.start({
        ...REPORT_CONTEXT,
        userId,
        isRadioCall,
        stage: buildStage(),
      });
    },

    /** Taps Report and Send, and returns the report's `clientId`. */
    async fileReport({ hasPhoto, ...fields }: Partial<DraftFields> & { hasPhoto?: boolean } = {}) {
      const draftId = app.tapReport();
      app.reportDrafts.setFields(draftId, { ...DEFAULT_FIELDS, ...fields });
      if (hasPhoto) app.reportDrafts.setPhoto(draftId, await device.photoStorage.savePhoto('uri'));
      app.reportDrafts.send(draftId);
      await advanceClock();
      return draftId;
    },
  };
  await app.signIn();
  return app;
}

export type ReportingApp = Awaited<ReturnType<typeof startReporting>>;
