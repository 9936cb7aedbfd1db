import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|scripts|__integration__)\//;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

describe('the release bundles', () => {
  const outputDirectory = createTemporaryDirectory();

  function readJson<Value>(fileName: string): Value {
    return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
  }

  /** The bundled modules' paths, relative to the project root and with a leading slash. */
  function readSourcePaths(platform: Platform): string[] {
    const { bundle } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
    return readJson<{ sources: string[] }>(`${bundle}.map`).sources;
  }

  before(() => {
    // The Hermes compiler has no build for Linux on Arm.
    const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory];
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo(PROJECT_ROOT, ['export', ...platformOptions, ...options]);
  });

  for (const platform of PLATFORMS) {
    test(`${platform} contains the real device services`, () => {
      assert.ok(readSourcePaths(platform).includes('/src/device/index.ts'));
    });

    test(`${platform} contains no development or test code`, () => {
      const developmentPaths = readSourcePaths(platform).filter((sourcePath) =>
        DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
      );
      assert.deepEqual(developmentPaths, []);
    });
  }
});
