import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { AlertKind, AlertMessage, Notifier } from '../services/device';
import { ALERT_SIGNALS } from './alertSignals';
import { toPermissionState } from './permissionState';

const ALERT_KINDS = Object.keys(ALERT_SIGNALS) as AlertKind[];

/**
 * Creates the Android channel if it is missing and resolves to its id. Android fixes a channel's
 * sound at creation, so a muted alert has its own channel and a new sound needs a new id.
 */
async function prepareChannel(kind: AlertKind, isSoundEnabled: boolean): Promise<string> {
  const { channelName, soundFileName, vibrationPatternMs } = ALERT_SIGNALS[kind];
  const channelId = isSoundEnabled ? kind : `${kind}-muted`;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: isSoundEnabled ? channelName : `${channelName} (sound off)`,
      importance: Notifications.AndroidImportance.HIGH,
      sound: isSoundEnabled ? soundFileName : null,
      // Silent mode mutes the notification stream but not the alarm stream.
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: vibrationPatternMs,
    });
  }
  return channelId;
}

export function createNotifier(): Notifier {
  // Without a handler, a notification posted while the app returns to the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermissionState),

    async register() {
      // Android 13 shows the permission prompt only once a channel exists.
      await Promise.all(ALERT_KINDS.map((kind) => prepareChannel(kind, true)));
      const response = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return toPermissionState(response);
    },

    async notify(message, { isSoundEnabled }) {
      // The permission can be granted without `register`: in system settings, or before Android 13.
      const channelId = await prepareChannel(message.kind, isSoundEnabled);
      const { soundFileName, vibrationPatternMs } = ALERT_SIGNALS[message.kind];
      await Notifications.scheduleNotificationAsync({
        identifier: message.key,
        content: {
          title: message.title,
          body: message.body,
          data: { message },
          sound: isSoundEnabled && soundFileName,
          vibrate: vibrationPatternMs,
          priority: Notifications.AndroidNotificationPriority.MAX,
          interruptionLevel: 'timeSensitive',
        },
        trigger: { channelId },
      });
    },

    dismiss: (key) => Notifications.dismissNotificationAsync(key),

    onMessage(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const message = notification.request.content.data?.message as AlertMessage | undefined;
        if (message) listener(message);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // The tap that launches the app happens before any listener exists.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
