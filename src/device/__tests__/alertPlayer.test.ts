import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import { createAlertPlayer } from '../alertPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics');

let playbackStartTimes;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  playbackStartTimes = [];
  setAudioModeAsync.mockResolvedValue(undefined);
  createAudioPlayer.mockReturnValue({
    currentTime: 0,
    async seekTo(seconds) {
      this.currentTime = seconds;
    },
    play() {
      playbackStartTimes.push(this.currentTime);
      this.currentTime = 1.5;
    },
  });
});

test('a sound plays in silent mode and lowers other audio', async () => {
  await createAlertPlayer().playSound('hazard');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, interruptionMode: 'duckOthers' }),
  );
});

test('playing a sound does not set the audio mode again', async () => {
  const alertPlayer = createAlertPlayer();
  await alertPlayer.playSound('incident');
  await alertPlayer.playSound('incident');
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('a repeated sound plays from its start', async () => {
  const alertPlayer = createAlertPlayer();
  await alertPlayer.playSound('incident');
  await alertPlayer.playSound('incident');
  expect(playbackStartTimes).toEqual([0, 0]);
});

test('a sound plays when the audio mode cannot be set', async () => {
  setAudioModeAsync.mockRejectedValue(new Error('session busy'));
  await createAlertPlayer().playSound('hazard');
  expect(playbackStartTimes).toHaveLength(1);
});

test('a playback failure does not reject', async () => {
  createAudioPlayer.mockImplementation(() => {
    throw new Error('no audio device');
  });
  await expect(createAlertPlayer().playSound('hazard')).resolves.toBeUndefined();
});

test('each alert kind has its own vibration pattern', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  ['hazard', 'incident', 'release'].forEach(createAlertPlayer().vibrate);
  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(3);
});

test('a tap is confirmed with a heavy impact', () => {
  Haptics.impactAsync.mockResolvedValue(undefined);
  createAlertPlayer().confirmTap();
  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Heavy);
});
