import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The `extra` object of app.config.ts. */
export type BuildExtra = {
  apiUrl?: string;
  hasAndroidMapKey: boolean;
  hasIosMapKey: boolean;
};

export type BuildSettings = { apiUrl: string; hasMapKey: boolean };

const DEFAULT_SERVER_PORT = 8000;

/** The server on the computer that serves the bundle. A release build has no `hostUri`. */
function getBundlerHostApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('API_URL was not set when this app was built.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${DEFAULT_SERVER_PORT}`;
}

export function readBuildSettings(): BuildSettings {
  const extra: Partial<BuildExtra> = Constants.expoConfig?.extra ?? {};
  return {
    apiUrl: extra.apiUrl ?? getBundlerHostApiUrl(),
    hasMapKey: (Platform.OS === 'ios' ? extra.hasIosMapKey : extra.hasAndroidMapKey) === true,
  };
}
