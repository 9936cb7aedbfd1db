import type { AlertKind } from '../services/device';

type AlertSignal = {
  soundAsset: number;
  /** The name under which app.config.ts installs the same sound for notifications. */
  soundFileName: string;
  /** Alternating pause and pulse durations, in the rhythm of the sound. */
  vibrationPatternMs: number[];
  /** Shown in Android's notification settings. */
  channelName: string;
};

export const ALERT_SIGNALS: Record<AlertKind, AlertSignal> = {
  hazard: {
    soundAsset: require('../../assets/sounds/hazard.wav'),
    soundFileName: 'hazard.wav',
    vibrationPatternMs: [0, 250, 80, 250, 220, 250, 80, 250],
    channelName: 'Hazard ahead',
  },
  incident: {
    soundAsset: require('../../assets/sounds/incident.wav'),
    soundFileName: 'incident.wav',
    vibrationPatternMs: [0, 500, 250, 500],
    channelName: 'Incidents',
  },
  release: {
    soundAsset: require('../../assets/sounds/release.wav'),
    soundFileName: 'release.wav',
    vibrationPatternMs: [0, 200, 120, 200, 120, 900],
    channelName: 'Stage release',
  },
};
