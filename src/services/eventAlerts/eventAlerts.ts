import { createStore, type StoreApi } from 'zustand/vanilla';

import { ROLE_LABELS } from '../../helpers/labels';
import type { Role } from '../api/types';
import type { CoreServices } from '../coreServices';
import { getClearanceAlerts } from './clearanceAlerts';
import { getIncidentAlerts } from './incidentAlerts';
import type { EventAlert } from './types';

const REPEAT_INTERVAL_MS = 8_000;

export type EventAlerts = {
  /** The alerts that hold and have not been dismissed, most urgent first. */
  store: StoreApi<{ alerts: EventAlert[] }>;
  dismissAlerts: (alerts: EventAlert[]) => void;
  dispose: () => void;
};

function readAlerts({ openEvent, session, connection, serverClock }: CoreServices): EventAlert[] {
  const { event, stages, incidents, clearance } = openEvent.store.getState();
  const { user } = session.store.getState();
  if (!event || !user) return [];
  const { role } = event;
  const isConfirmed = connection.store.getState().status === 'connected';
  const nowMs = serverClock.getNowMs();
  const alerts = [
    ...(stages ?? []).flatMap((stage) =>
      clearance ? getClearanceAlerts({ role, stage, clearance, isConfirmed, nowMs }) : [],
    ),
    ...getIncidentAlerts({
      role,
      userId: user.id,
      stages: stages ?? [],
      incidents: incidents ?? [],
    }),
  ];
  return alerts.sort((first, second) => Number(second.isUrgent) - Number(first.isUrgent));
}

function getRoleAlert(role: Role): EventAlert {
  const title = `Your role is now ${ROLE_LABELS[role]}`;
  const body = 'HQ changed it.';
  return { key: `role:${role}`, topic: 'role', kind: 'incident', title, body, isUrgent: false };
}

/** Announces each condition of the open event once, however it arrived: message, poll or start. */
export function createEventAlerts(core: CoreServices): EventAlerts {
  const { alerter, appStatus, connection, openEvent } = core;
  const store = createStore<{ alerts: EventAlert[] }>(() => ({ alerts: [] }));
  const stateByKey = new Map<string, 'announced' | 'dismissed'>();
  let changedRole: Role | null = null;

  /** A condition that ends and returns is announced again. Stale data cannot prove that it ended. */
  function removeEndedAlerts(alerts: EventAlert[]): void {
    if (connection.store.getState().status !== 'connected') return;
    const currentKeys = new Set(alerts.map(({ key }) => key));
    for (const key of stateByKey.keys()) {
      if (currentKeys.has(key)) continue;
      stateByKey.delete(key);
      // "SS1 is released" must not stay on the lock screen after a withdrawal.
      core.device.notifier.dismiss(key).catch(console.warn);
    }
  }

  function publishAlerts(alerts: EventAlert[]): void {
    store.setState({ alerts: alerts.filter(({ key }) => stateByKey.get(key) !== 'dismissed') });
  }

  function updateAlerts(): void {
    const alerts = [...readAlerts(core), ...(changedRole ? [getRoleAlert(changedRole)] : [])];
    removeEndedAlerts(alerts);
    const newAlerts = alerts.filter(({ key }) => !stateByKey.has(key));
    newAlerts.forEach(({ key }) => stateByKey.set(key, 'announced'));
    publishAlerts(alerts);
    // Alerts that arrive together, as after a reconnect, share the sound of the most urgent one.
    if (newAlerts[0]) raiseAlert(newAlerts[0]);
  }

  function raiseAlert({ key, kind, title, body, incidentId }: EventAlert): void {
    alerter.raiseAlert({ key, kind, title, body, incidentId });
  }

  const repeatTimer = setInterval(() => {
    const alert = store.getState().alerts.find(({ isRepeating }) => isRepeating);
    if (alert && appStatus.store.getState().isForeground) raiseAlert(alert);
  }, REPEAT_INTERVAL_MS);
  const unsubscribeEvent = openEvent.store.subscribe(({ event }, previous) => {
    if (!event || event.id !== previous.event?.id) changedRole = null;
    else if (event.role !== previous.event.role) changedRole = event.role;
    updateAlerts();
  });
  const unsubscribeConnection = connection.store.subscribe(updateAlerts);

  return {
    store,
    dismissAlerts(alerts) {
      const dismissibleAlerts = alerts.filter(({ isRepeating }) => !isRepeating);
      dismissibleAlerts.forEach(({ key }) => stateByKey.set(key, 'dismissed'));
      if (dismissibleAlerts.length > 0) publishAlerts(store.getState().alerts);
    },
    dispose() {
      clearInterval(repeatTimer);
      unsubscribeEvent();
      unsubscribeConnection();
    },
  };
}
