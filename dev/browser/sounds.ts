import { Asset } from 'expo-asset';

import type { AlertKind } from '../../src/services/device';

const SOUND_ASSETS: Record<AlertKind, number> = {
  hazard: require('../../assets/sounds/hazard.wav'),
  incident: require('../../assets/sounds/incident.wav'),
  release: require('../../assets/sounds/release.wav'),
};

export function playBrowserSound(kind: AlertKind): void {
  // A browser refuses playback until the user has interacted with the page.
  new Audio(Asset.fromModule(SOUND_ASSETS[kind]).uri).play().catch(() => undefined);
}
