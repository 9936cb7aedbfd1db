import { createPersistedStore, type KeyValueStorage } from '../storage';

const SUPPRESSION_DURATION_MS = 10 * 60_000;

type AlertHistory = {
  /** Records an alert and returns true, unless this user had one for the incident recently. */
  claimAlert: (userId: string, incidentId: string) => boolean;
};

type AlertTimes = { alertedAtMs: Record<string, number> };

/** Stored, so that a restart does not repeat an alert. Unreadable storage suppresses nothing. */
export function createAlertHistory(storage: KeyValueStorage): AlertHistory {
  const { store, restore } = createPersistedStore<AlertTimes>(storage, 'hazardAlerts', {
    alertedAtMs: {},
  });
  void restore();

  return {
    claimAlert(userId, incidentId) {
      const key = `${userId}/${incidentId}`;
      const nowMs = Date.now();
      // A time in the future means that the device clock was set back.
      const isRecent = (timeMs: number): boolean =>
        timeMs <= nowMs && nowMs - timeMs < SUPPRESSION_DURATION_MS;

      const { alertedAtMs } = store.getState();
      const lastAlertMs = alertedAtMs[key];
      if (lastAlertMs !== undefined && isRecent(lastAlertMs)) return false;

      const recentEntries = Object.entries(alertedAtMs).filter(([, timeMs]) => isRecent(timeMs));
      store.setState({ alertedAtMs: { ...Object.fromEntries(recentEntries), [key]: nowMs } });
      return true;
    },
  };
}
