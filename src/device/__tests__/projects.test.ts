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

test.each(['Camera', 'Microphone', 'PhotoLibrary'])(
  'Info.plist explains the %s code that the app links',
  (feature) => {
    expect(readFileSync('ios/Lissom/Info.plist', 'utf8')).toMatch(
      new RegExp(`<key>NS${feature}UsageDescription</key>\\s*<string>Lissom `)
    );
  }
);

test('the privacy manifest declares what the release steps say to declare', () => {
  const manifest = readFileSync('ios/Lissom/PrivacyInfo.xcprivacy', 'utf8');
  const declared = [
    ...manifest.matchAll(
      /<string>NSPrivacyCollectedDataType(\w+)<\/string>\s*<key>\w+Linked<\/key>\s*<(\w+)/g
    ),
  ].map(([, type, isLinked]) => [type, isLinked === 'true']);
  const documented = [
    ...readFileSync('docs/phones.md', 'utf8').matchAll(
      /^\|.+\|(.+)\|.+\| (Yes|No) +\|$/gm
    ),
  ].map(([, type, isLinked]) => [type.replaceAll(' ', ''), isLinked === 'Yes']);

  expect(declared).toContainEqual(['EmailAddress', true]);
  expect(declared).toEqual(documented);
});
