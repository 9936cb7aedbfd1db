// Starts the development server and Expo, and stops both when either exits.
// With --phone, Expo serves the production entry and both listen on the local network.
import { type ChildProcess, spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  DEV_PORTS,
  EXPO_ENVIRONMENT,
  exitWithError,
  getPythonPath,
  PROJECT_DIRECTORY,
  SERVER_DIRECTORY,
} from './settings';

const LOOPBACK_API_URL = `http://127.0.0.1:${DEV_PORTS.api}`;
const HEALTH_POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];
let isStopping = false;

function stopChildren(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  children.forEach((child) => child.kill('SIGTERM'));
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
}

function getLanApiUrl(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) exitWithError('No local network address found. Set API_URL.');
  return `http://${lanInterface.address}:${DEV_PORTS.api}`;
}

function startServer(host: string): void {
  superviseChild(
    spawn(getPythonPath(), ['-m', 'dev'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, HOST: host, PORT: DEV_PORTS.api },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
  );
}

/** Expo keeps the terminal, for its QR code and keyboard commands. */
function startExpo(expoArguments: string[], environment: Record<string, string>): void {
  const command = [require.resolve('expo/bin/cli'), 'start', ...expoArguments];
  superviseChild(
    spawn(process.execPath, [...command, '--port', DEV_PORTS.web], {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
      stdio: 'inherit',
    }),
  );
}

async function waitForServer(): Promise<void> {
  while (!isStopping) {
    const response = await fetch(`${LOOPBACK_API_URL}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
}

async function startDevelopment(isPhoneMode: boolean): Promise<void> {
  const apiUrl = isPhoneMode ? (process.env.API_URL ?? getLanApiUrl()) : LOOPBACK_API_URL;
  startServer(isPhoneMode ? '0.0.0.0' : '127.0.0.1');
  await waitForServer();
  if (isStopping) return;

  if (isPhoneMode) {
    console.log(`API for the phone: ${apiUrl}`);
    startExpo(['--dev-client', '--lan'], { API_URL: apiUrl });
  } else {
    console.log(`Preview: http://localhost:${DEV_PORTS.web}`);
    startExpo(['dev', '--localhost'], { EXPO_PUBLIC_API_URL: apiUrl });
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopChildren(0));
void startDevelopment(process.argv.includes('--phone'));
