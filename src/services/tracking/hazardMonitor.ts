import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatHazardDetails, formatHazardTitle } from '../../helpers/hazardText';
import {
  findHazardsAhead,
  type Hazard,
  type HazardAhead,
  locateHazards,
} from '../../helpers/proximity';
import type { CoreServices } from '../coreServices';
import { createAlertHistory } from './alertHistory';
import { getFixAgeMs, LAST_FIX_MAX_AGE_MS } from './fixLimits';
import type { LocationTracker } from './types';

export type HazardMonitor = {
  /** The hazards that the user is approaching, nearest first, whether or not they just sounded. */
  store: StoreApi<{ hazardsAhead: HazardAhead[] }>;
  dispose: () => void;
};

type MonitorDependencies = Pick<CoreServices, 'alerter' | 'openEvent' | 'session' | 'storage'>;

/** Works from the cached incidents, so it needs no signal. */
export function createHazardMonitor(
  { alerter, openEvent, session, storage }: MonitorDependencies,
  locationTracker: LocationTracker,
): HazardMonitor {
  const store = createStore<{ hazardsAhead: HazardAhead[] }>(() => ({ hazardsAhead: [] }));
  const alertHistory = createAlertHistory(storage);
  let hazards: Hazard[] = [];

  function updateHazards(): void {
    const { event, knownIncidents, openedStage, openedStageRoute } = openEvent.store.getState();
    const stageIncidents = (knownIncidents ?? []).filter(
      ({ stageId }) => stageId === openedStage?.id,
    );
    hazards = event
      ? locateHazards(stageIncidents, openedStageRoute ?? [], event.alertRadiusM)
      : [];
    checkProximity();
  }

  function checkProximity(): void {
    const { position, movement } = locationTracker.store.getState();
    const alertRadiusM = openEvent.store.getState().event?.alertRadiusM;
    const previousHazardsAhead = store.getState().hazardsAhead;
    const hazardsAhead =
      position && movement && alertRadiusM
        ? findHazardsAhead({ hazards, position, movement, alertRadiusM, previousHazardsAhead })
        : [];

    if (hazardsAhead.length > 0 || previousHazardsAhead.length > 0) {
      store.setState({ hazardsAhead });
    }
    const hasRecentFix = position && getFixAgeMs(position.fix, Date.now()) <= LAST_FIX_MAX_AGE_MS;
    if (!hasRecentFix || !movement?.isMoving) return;
    // An alert on an earlier pass of a loop would suppress the one that matters.
    hazardsAhead.filter(({ isFinalApproach }) => isFinalApproach).forEach(raiseAlertOnce);
  }

  function raiseAlertOnce(hazard: HazardAhead): void {
    const { user } = session.store.getState();
    const { incident } = hazard;
    if (!user || !alertHistory.claimAlert(user.id, incident.id)) return;
    alerter.raiseAlert({
      kind: 'hazard',
      title: formatHazardTitle(hazard),
      body: formatHazardDetails(incident),
      incidentId: incident.id,
    });
  }

  const unsubscribers = [
    openEvent.store.subscribe(updateHazards),
    locationTracker.store.subscribe(checkProximity),
  ];
  updateHazards();

  return { store, dispose: () => unsubscribers.forEach((unsubscribe) => unsubscribe()) };
}
