import { createListeners, type Listeners } from '../lib/listeners';
import type { AppStatus } from './appStatus';
import type { AlertMessage, DeviceServices } from './device';
import type { Permissions } from './permissions';
import type { Preferences } from './preferences';

export type Alerter = {
  /** Vibrates, and sounds on screen or through a notification while in the background. */
  raiseAlert: (message: AlertMessage) => void;
  onAlert: Listeners<AlertMessage>['subscribe'];
};

type AlerterDependencies = {
  device: Pick<DeviceServices, 'alertPlayer' | 'notifier'>;
  appStatus: AppStatus;
  permissions: Permissions;
  preferences: Preferences;
};

export function createAlerter(dependencies: AlerterDependencies): Alerter {
  const { device, appStatus, permissions, preferences } = dependencies;
  const alerts = createListeners<AlertMessage>();

  function raiseAlert(message: AlertMessage): void {
    const { isSoundEnabled } = preferences.store.getState();
    const playSound = (): void => {
      if (isSoundEnabled) void device.alertPlayer.playSound(message.kind);
    };
    const shouldNotify =
      !appStatus.store.getState().isForeground &&
      permissions.store.getState().notifications === 'granted';

    device.alertPlayer.vibrate(message.kind);
    if (shouldNotify) device.notifier.notify(message, { isSoundEnabled }).catch(playSound);
    else playSound();
    alerts.emit(message);
  }

  return { raiseAlert, onAlert: alerts.subscribe };
}
