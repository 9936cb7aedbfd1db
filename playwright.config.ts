import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './e2e/support/baseConfig';

export default defineConfig(createBaseConfig({ hasDemoRally: false }), {
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
});
