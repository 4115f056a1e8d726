/** Runs codegen, and checks that our native modules have each method that it declares. */
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { OUTPUT, read, run } from './tools';
import { codegenConfig } from '../../package.json';

const KOTLIN = 'android/app/src/main/java/app/lissom';
const MADE_FOR_IOS = `${OUTPUT}/build/generated/ios/ReactCodegen`;
const MADE_FOR_ANDROID = `${OUTPUT}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;

const oneLine = (code: string): string => code.replace(/\s+/g, ' ');

function assertHolds(path: string, snippets: string[]): void {
  assert.notEqual(snippets.length, 0, `Codegen declared nothing for ${path}`);
  for (const snippet of snippets.map(oneLine)) {
    assert.ok(oneLine(read(path)).includes(snippet), `${path} lacks ${snippet}`);
  }
}

function checkIos(subject: string): void {
  const header = read(`${MADE_FOR_IOS}/${codegenConfig.name}/${codegenConfig.name}.h`);
  const protocol = header.split(`@protocol Native${subject}Spec`)[1].split('@end')[0];
  assertHolds(`ios/Lissom/Lissom${subject}.mm`, protocol.match(/^- [^;]+/gm) ?? []);
  assertHolds(`${MADE_FOR_IOS}/RCTModuleProviders.mm`, [`@"Lissom${subject}"`]);
}

function checkAndroid(subject: string): void {
  const spec = read(`${MADE_FOR_ANDROID}/Native${subject}Spec.java`);
  assertHolds(
    `${KOTLIN}/${subject}Module.kt`,
    [...spec.matchAll(/abstract \w+ (\w+)\(/g)].map(([, name]) => `override fun ${name}(`)
  );
  assertHolds(`${KOTLIN}/LissomPackage.kt`, [`::${subject}Module`]);
}

export function checkCodegen(): void {
  run('react-native', 'codegen', '--platform=all', `--outputPath=${OUTPUT}`);
  const subjects = readdirSync(codegenConfig.jsSrcsDir).flatMap(
    (file) => /^Native(\w+)\.ts$/.exec(file)?.[1] ?? []
  );
  subjects.forEach(checkIos);
  subjects.forEach(checkAndroid);
  console.log(`codegen: both projects implement ${subjects.join(' and ')}`);
}
