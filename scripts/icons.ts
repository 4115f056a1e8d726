/**
 * Makes both projects' icons, launch marks and native colours from assets/icon.svg and the
 * theme: `npx tsx scripts/icons.ts`. The source is 100 units square: one rect, then paths.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import sharp from 'sharp';

import { type Colors, palettes } from '../src/theme';

const IOS = 'ios/Lissom/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const LAUNCH_MARK_POINTS = 128;
/** Only Android 7 uses these. Later versions draw the adaptive icon. */
const LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

const square = readFileSync('assets/icon.svg', 'utf8');
const round = square.replace('<rect ', '<rect rx="50" ');
const paths = [...square.matchAll(/<path .*fill="(.+?)" d="(.+?)"/g)];

function write(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const writeXml = (path: string, lines: string[]): void =>
  write(
    `${ANDROID}/${path}.xml`,
    ['<!-- Made by scripts/icons.ts. -->', ...lines, ''].join('\n')
  );

const writeContents = (set: string, contents: object): void =>
  write(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`
  );

const draw = (svg: string, pixels: number): ReturnType<typeof sharp> =>
  sharp(Buffer.from(svg)).resize(pixels).png();

/** The figure alone, with the source's square taking up `scale` of the drawable. */
const vector = (dp: number, scale: number, fill?: string): string[] => [
  '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
  `    android:width="${dp}dp" android:height="${dp}dp"`,
  '    android:viewportWidth="100" android:viewportHeight="100">',
  `    <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">`,
  ...paths.map(
    ([, own, data]) =>
      `        <path android:fillColor="${fill ?? own}" android:pathData="${data}" />`
  ),
  '    </group>',
  '</vector>',
];

const androidColors = ({ ground, surface, primary }: Colors): string[] => [
  '<resources>',
  ...Object.entries({
    ground,
    surface,
    primary,
    icon_ground: palettes.light.primary,
  }).map(([name, hex]) => `    <color name="${name}">${hex}</color>`),
  '</resources>',
];

function iosColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((at) => `0x${hex.slice(at, at + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

async function makeForIos(): Promise<void> {
  // The App Store refuses an icon with an alpha channel. Xcode makes the smaller sizes.
  const icon = await draw(square, 1024).removeAlpha().toBuffer();
  write(`${IOS}/AppIcon.appiconset/icon.png`, icon);
  writeContents('AppIcon.appiconset', {
    images: [
      { filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' },
    ],
  });

  const images = [];
  for (const scale of [2, 3]) {
    const filename = `mark@${scale}x.png`;
    const mark = await draw(round, LAUNCH_MARK_POINTS * scale).toBuffer();
    write(`${IOS}/LaunchMark.imageset/${filename}`, mark);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents('LaunchMark.imageset', { images });

  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  writeContents('Ground.colorset', {
    colors: [
      iosColor(palettes.light.ground),
      { appearances, ...iosColor(palettes.dark.ground) },
    ],
  });
}

async function makeForAndroid(): Promise<void> {
  for (const [density, pixels] of Object.entries(LAUNCHER_PIXELS)) {
    const icon = await draw(round, pixels).toBuffer();
    write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon);
  }
  // A launcher shows the middle two thirds of an adaptive icon.
  writeXml('drawable/ic_launcher_foreground', vector(108, 0.667));
  writeXml('drawable/ic_notification', vector(24, 1.25, '#FFFFFF'));
  writeXml('values/colors', androidColors(palettes.light));
  writeXml('values-night/colors', androidColors(palettes.dark));
}

void makeForIos().then(makeForAndroid);
