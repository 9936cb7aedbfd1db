import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './support/baseConfig';

export default defineConfig(createBaseConfig({ hasDemoRally: true }), {
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 180_000,
  // A second worker's sign-in code for a demo login would replace the first one's.
  workers: 1,
  use: { deviceScaleFactor: 2 },
});
