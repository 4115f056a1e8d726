import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { checkFile, checkXcodeProject } from '../syntax';
import { read } from '../tools';

const STORE_KIT = 'ios/Lissom/LissomStore.swift';
const PLAY = 'android/app/src/main/java/app/lissom/PlayStore.kt';

test.each([
  [STORE_KIT, 'its last brace', /}\s*$/],
  [STORE_KIT, 'a closing bracket', /(?<=reply\(nil, error)\)/],
  [STORE_KIT, 'a closing quote', /(?<="pending)"/],
  [STORE_KIT, 'the `else` of a guard', /(?<=canMakePayments) else/],
  [PLAY, 'its last brace', /}\s*$/],
  [PLAY, 'a closing bracket', /(?<=Mutex\()\)/],
  [PLAY, 'an arrow', /(?<=USER_CANCELED) ->/],
  ['ios/Lissom/Info.plist', 'a closing tag', '</array>'],
  ['android/app/src/main/AndroidManifest.xml', 'a quote', /(?<=allowBackup=)"/],
])('%s parses, but not without %s', (path, _what, piece) => {
  checkFile(path);
  expect(() => checkFile(path, read(path).replace(piece, ''))).toThrow(path);
});

describe('the Xcode project', () => {
  let ios;
  beforeEach(() => {
    ios = mkdtempSync(`${tmpdir()}/lissom-ios-`);
    for (const folder of ['Lissom', 'Lissom.xcodeproj']) {
      cpSync(`ios/${folder}`, `${ios}/${folder}`, { recursive: true });
    }
    checkXcodeProject(ios);
  });
  afterEach(() => rmSync(ios, { recursive: true }));

  test('fails without a semicolon', () => {
    const path = `${ios}/Lissom.xcodeproj/project.pbxproj`;
    writeFileSync(path, read(path).replace('isa = PBXGroup;', 'isa = PBXGroup'));
    expect(() => checkXcodeProject(ios)).toThrow();
  });

  test('fails when it leaves a source file out', () => {
    writeFileSync(`${ios}/Lissom/Forgotten.swift`, '');
    expect(() => checkXcodeProject(ios)).toThrow('must compile each source file');
  });
});
