import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo, type BuildSettings } from './expoCli';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

export type NativeProjects = {
  root: string;
  readText: (relativePath: string) => string;
  infoPlist: Record<string, unknown>;
  entitlements: Record<string, unknown>;
  manifest: AndroidConfig.Manifest.AndroidManifest;
};

/** Generates the iOS and Android projects in a temporary directory. */
export async function generateNativeProjects(settings?: BuildSettings): Promise<NativeProjects> {
  const root = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(root, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'), 'junction');
  runExpo(root, ['prebuild', '--no-install'], settings);

  const readText = (relativePath: string): string =>
    readFileSync(path.join(root, relativePath), 'utf8');
  return {
    root,
    readText,
    infoPlist: plist.parse(readText('ios/Stagewatch/Info.plist')),
    entitlements: plist.parse(readText('ios/Stagewatch/Stagewatch.entitlements')),
    manifest: await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(root, 'android/app/src/main/AndroidManifest.xml'),
    ),
  };
}
