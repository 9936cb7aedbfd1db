import { createAudioPlayer, setAudioModeAsync, type AudioMode, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import type { AlertKind, AlertPlayer } from '../services/device';
import { ALERT_SIGNALS } from './alertSignals';

/** Complete, because iOS resets an omitted field and its `playsInSilentMode` default is false. */
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'duckOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

export function createAlertPlayer(): AlertPlayer {
  const players: Partial<Record<AlertKind, AudioPlayer>> = {};
  // Set once: each call also switches Android's speakerphone on, which can reroute a phone call.
  const audioModeChange = setAudioModeAsync(AUDIO_MODE).catch((error: unknown) =>
    console.warn('Setting the audio mode failed', error),
  );

  return {
    async playSound(kind) {
      await audioModeChange;
      try {
        const player = (players[kind] ??= createAudioPlayer(ALERT_SIGNALS[kind].soundAsset));
        // A player stays at the end of its sound.
        if (player.currentTime > 0) await player.seekTo(0);
        player.play();
      } catch (error) {
        console.warn(`Playing the ${kind} sound failed`, error);
      }
    },

    // A haptic pulse lasts about 50 ms, which is too short to feel in a moving car.
    vibrate: (kind) => Vibration.vibrate(ALERT_SIGNALS[kind].vibrationPatternMs),

    confirmTap() {
      // Rejects on a tablet without a vibrator.
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => undefined);
    },
  };
}
