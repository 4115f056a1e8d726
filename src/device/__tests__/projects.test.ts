import { readFileSync } from 'node:fs';

import metroConfig from '../../../metro.config';

test('Metro serves a debug build as one bundle', () => {
  const url = (lazy) => `/index.bundle?platform=ios&dev=true&lazy=${lazy}&minify=false`;
  expect(metroConfig.server.rewriteRequestUrl(url(true))).toBe(url(false));
});

test('the iOS app names a scene delegate that starts React Native', () => {
  const [, name] = readFileSync('ios/Lissom/Info.plist', 'utf8').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/
  );
  const swift = readFileSync('ios/Lissom/AppDelegate.swift', 'utf8');
  expect(swift).toContain(`class ${name}: ExpoAppSceneDelegate`);
  // Without this, the app compiles and Expo's delegate stops it at launch.
  expect(swift).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
});
