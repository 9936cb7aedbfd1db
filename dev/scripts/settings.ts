import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const ENV_FILE_PATH = path.join(PROJECT_DIRECTORY, '.env');

// Variables that are already set take precedence over the file.
if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const DEV_PORTS = {
  api: process.env.PORT ?? '8000',
  web: process.env.WEB_PORT ?? '8081',
};

export const E2E_PORTS = {
  api: process.env.E2E_API_PORT ?? '8001',
  web: process.env.E2E_WEB_PORT ?? '8082',
};

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function getPythonPath(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (existsSync(pythonPath)) return pythonPath;
  return exitWithError(
    'server/.venv is missing. Run: python3 -m venv server/.venv && ' +
      'server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
  );
}
