/** Checks that autolinking finds every dependency that has native code. */
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';

import { type Platform, run } from './tools';
import { dependencies, expo } from '../../package.json';

const APP_ID = 'app.lissom';

interface ReactNativeConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function linkedByReactNative(platform: Platform): string[] {
  const config: ReactNativeConfig = JSON.parse(run('react-native', 'config'));
  assert.equal(config.project.android.applicationId, APP_ID);
  return Object.keys(config.dependencies).filter(
    (name) => config.dependencies[name].platforms[platform]
  );
}

function linkedByExpo(platform: Platform): string[] {
  const target = platform === 'ios' ? 'apple' : platform;
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(
    run('expo-modules-autolinking', 'resolve', '--json', `--platform=${target}`)
  );
  return modules.map(({ packageName }) => packageName);
}

export function checkLinking(platform: Platform): void {
  const linked = new Set([...linkedByReactNative(platform), ...linkedByExpo(platform)]);
  const names = Object.keys(dependencies);
  const wanted = names.filter(
    (name) =>
      existsSync(`node_modules/${name}/android`) &&
      !expo.autolinking.exclude.includes(name)
  );
  assert.deepEqual(
    names.filter((name) => linked.has(name)),
    wanted
  );
  console.log(`${platform}: autolinking finds all ${wanted.length} native libraries`);
}
