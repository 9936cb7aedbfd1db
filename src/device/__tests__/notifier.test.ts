import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '../notifier';

jest.mock('expo-notifications', () => ({
  AndroidAudioContentType: { SONIFICATION: 'sonification' },
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { HIGH: 'high' },
  AndroidNotificationPriority: { MAX: 'max' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { kind: 'hazard', title: 'Crash in 250 m', body: 'km 6.8', incidentId: 'id-1' };

async function postNotification(isSoundEnabled) {
  await createNotifier().notify(MESSAGE, { isSoundEnabled });
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => jest.resetAllMocks());

test('registering resolves to the refusal', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await createNotifier().register()).toBe('denied');
});

test('a notification has the text and the sound of its alert', async () => {
  const { content } = await postNotification(true);
  expect(content).toMatchObject({ title: 'Crash in 250 m', body: 'km 6.8', sound: 'hazard.wav' });
});

test('a muted notification has no sound', async () => {
  expect((await postNotification(false)).content.sound).toBe(false);
});

test('opening a notification delivers its message', async () => {
  const request = await postNotification(true);
  const listener = jest.fn();
  createNotifier().onMessage(listener);
  const emitResponse = Notifications.addNotificationResponseReceivedListener.mock.calls[0][0];
  emitResponse({ notification: { request } });
  expect(listener).toHaveBeenCalledWith(MESSAGE);
});

test('the notification that launched the app is delivered once', async () => {
  const request = await postNotification(true);
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  const notifier = createNotifier();
  notifier.onMessage(listener);
  notifier.onMessage(listener);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

if (Platform.OS === 'android') {
  test('a notification sounds on the alarm stream without a prior registration', async () => {
    const { trigger } = await postNotification(true);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({
        sound: 'hazard.wav',
        audioAttributes: expect.objectContaining({ usage: 'alarm' }),
      }),
    );
  });

  test('a muted notification uses a separate channel that only vibrates', async () => {
    await postNotification(false);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'hazard-muted',
      expect.objectContaining({ sound: null, enableVibrate: true }),
    );
  });
}

test('a notification is dismissed by the identifier that it was posted with', async () => {
  const notifier = createNotifier();
  await notifier.notify({ ...MESSAGE, key: 'alert-1' }, { isSoundEnabled: true });
  await notifier.dismiss('alert-1');
  const [{ identifier }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
});
