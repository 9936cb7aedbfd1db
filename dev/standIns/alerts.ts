import { createListeners } from '../../src/lib/listeners';
import type { AlertKind, AlertMessage, AlertPlayer, Notifier } from '../../src/services/device';
import { createPermissionService } from './permissions';
import type { PhoneStateStore } from './phoneState';

export type RecordingAlertPlayer = AlertPlayer & {
  playedSounds: AlertKind[];
  vibrations: AlertKind[];
};

export function createRecordingAlertPlayer(
  onSound?: (kind: AlertKind) => void,
): RecordingAlertPlayer {
  const playedSounds: AlertKind[] = [];
  const vibrations: AlertKind[] = [];
  return {
    playedSounds,
    vibrations,
    async playSound(kind) {
      playedSounds.push(kind);
      onSound?.(kind);
    },
    vibrate: (kind) => void vibrations.push(kind),
    confirmTap: () => undefined,
  };
}

export type FakeNotifier = Notifier & {
  notifications: (AlertMessage & { isSoundEnabled: boolean })[];
  /** Acts as the user's tap on a notification with this message. */
  emitMessage: (message: AlertMessage) => void;
};

export function createFakeNotifier(
  store: PhoneStateStore,
  onNotification?: (message: AlertMessage) => void,
): FakeNotifier {
  const { getPermission, requestPermission } = createPermissionService(store, 'notifications');
  const messageListeners = createListeners<AlertMessage>();
  const notifications: FakeNotifier['notifications'] = [];
  return {
    notifications,
    getPermission,
    register: requestPermission,
    async notify(message, options) {
      if (store.getState().permissions.notifications !== 'granted') return;
      notifications.push({ ...message, ...options });
      onNotification?.(message);
    },
    async dismiss(key) {
      const index = notifications.findIndex((notification) => notification.key === key);
      if (index >= 0) notifications.splice(index, 1);
    },
    onMessage: messageListeners.subscribe,
    emitMessage: messageListeners.emit,
  };
}
