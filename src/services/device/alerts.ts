import type { Unsubscribe } from '../../lib/listeners';
import type { PermissionService, PermissionState } from './permission';

export type AlertKind = 'hazard' | 'incident' | 'release';

export type AlertPlayer = {
  /** Plays in silent mode too. Never rejects. */
  playSound: (kind: AlertKind) => Promise<void>;
  vibrate: (kind: AlertKind) => void;
  /** A short haptic pulse that confirms a tap through a glove. */
  confirmTap: () => void;
};

export type AlertMessage = {
  kind: AlertKind;
  title: string;
  body: string;
  /** The incident that a tap on the notification opens. */
  incidentId?: string;
  /** Identifies the notification, for `Notifier.dismiss`. */
  key?: string;
};

export type Notifier = Pick<PermissionService, 'getPermission'> & {
  /** Asks for the notification permission and prepares the notification channels. */
  register: () => Promise<PermissionState>;
  /** Shows a local notification. */
  notify: (message: AlertMessage, options: { isSoundEnabled: boolean }) => Promise<void>;
  /** Removes the notification of the message with `key`, if it is still shown. */
  dismiss: (key: string) => Promise<void>;
  /** Calls `listener` with the message of a notification that the user opened. */
  onMessage: (listener: (message: AlertMessage) => void) => Unsubscribe;
};
