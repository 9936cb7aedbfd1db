import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  exitWithError,
  EXPO_ENVIRONMENT,
  getPythonPath,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from '../../dev/scripts/settings';
import { API_URL, PORTS, USES_DEV_SERVERS, WEB_URL } from './addresses';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return (
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate)) ??
    exitWithError(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`)
  );
}

function createWebServers(hasDemoRally: boolean): PlaywrightTestConfig['webServer'] {
  const python = `"${getPythonPath()}"`;
  return [
    {
      name: 'API',
      command: `exec ${python} -m dev --quiet --temporary-database ${hasDemoRally ? '' : '--no-seed'}`,
      cwd: SERVER_DIRECTORY,
      env: {
        HOST: '127.0.0.1',
        PORT: PORTS.api,
      },
      url: `${API_URL}/health`,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      name: 'Web',
      command:
        'npx expo export --platform web --output-dir dist-web dev && ' +
        `exec ${python} -m http.server --bind 127.0.0.1 -d dev/dist-web ${PORTS.web} 2>/dev/null`,
      cwd: PROJECT_DIRECTORY,
      env: EXPO_ENVIRONMENT,
      url: WEB_URL,
      timeout: 600_000,
    },
  ];
}

export function createBaseConfig({
  hasDemoRally,
}: {
  hasDemoRally: boolean;
}): PlaywrightTestConfig {
  return {
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
    reporter: 'list',
    forbidOnly: !!process.env.CI,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    use: {
      launchOptions: { executablePath: findChromium() },
      actionTimeout: 15_000,
      locale: 'en-GB',
      timezoneId: 'Europe/Brussels',
      screenshot: 'only-on-failure',
    },
    webServer: USES_DEV_SERVERS ? [] : createWebServers(hasDemoRally),
  };
}
