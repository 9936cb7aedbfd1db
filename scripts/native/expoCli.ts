import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..', '..');

/** Sets every build setting, so that the caller's environment and `.env` have no effect. */
const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  API_URL: 'https://stagewatch.example.org',
  APPLICATION_ID: '',
  APPLE_TEAM_ID: '',
  BUILD_NUMBER: '',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
} as const;

export type BuildSettings = Record<string, string>;

/** Runs the Expo CLI as for a release. A failure throws an error that contains its stderr. */
export function runExpo(projectRoot: string, args: string[], settings: BuildSettings = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, ...RELEASE_ENVIRONMENT, ...settings },
    stdio: 'pipe',
  });
}

/** The directory is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'stagewatch-native-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
