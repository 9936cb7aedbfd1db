// Runs the server's Python with the given arguments, in server/ and with the settings from .env.
import { spawnSync } from 'node:child_process';

import { getPythonPath, SERVER_DIRECTORY } from './settings';

const { status } = spawnSync(getPythonPath(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
