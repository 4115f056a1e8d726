/** Parses our Swift, Kotlin, property lists and Xcode project. It finds bad syntax, not bad types. */
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename, extname } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XcodeProject } from '@bacons/xcode';
import { DOMParser } from '@xmldom/xmldom';

import { read } from './tools';

registerDynamicLanguage({ kotlin, swift });

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`);

const withDescendants = (node: SgNode): SgNode[] => [
  node,
  ...node.children().flatMap(withDescendants),
];

function parseCode(language: string, code: string): void {
  // Where a token such as a closing brace is missing, the parser supplies an empty one.
  const fault = withDescendants(parse(language, code).root()).find(
    (node) => node.kind() === 'ERROR' || node.text() === ''
  );
  assert.ok(!fault, `bad syntax near line ${(fault?.range().start.line ?? 0) + 1}`);
}

function parseXml(text: string): void {
  const onError = (_level: string, message: string): never => assert.fail(message);
  new DOMParser({ onError }).parseFromString(text, 'text/xml');
}

const PARSERS: Record<string, (text: string) => void> = {
  '.swift': (code) => parseCode('swift', code),
  '.kt': (code) => parseCode('kotlin', code),
  '.plist': parseXml,
  '.xcprivacy': parseXml,
  '.xml': parseXml,
};

export function checkFile(path: string, text = read(path)): void {
  try {
    PARSERS[extname(path)](text);
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

/** Xcode builds only the files that its project names, and stops at one that is gone. */
export function checkXcodeProject(ios: string): void {
  const project = XcodeProject.open(`${ios}/Lissom.xcodeproj/project.pbxproj`);
  const target = project.rootObject.getMainAppTarget();
  assert.ok(target, 'The Xcode project has no app');
  const compiled = target
    .getSourcesBuildPhase()
    .props.files.map((file) => basename(file.props.fileRef?.props.path ?? ''));
  const sources = readdirSync(`${ios}/Lissom`).filter((file) =>
    /\.(swift|mm?)$/.test(file)
  );
  assert.equal(
    compiled.sort().join(),
    sources.sort().join(),
    'The Xcode project must compile each source file in ios/Lissom, and no other'
  );
}

export function checkSyntax(): void {
  const files = ['ios/Lissom', 'android/app/src']
    .flatMap(filesIn)
    .filter((file) => extname(file) in PARSERS);
  files.forEach((file) => checkFile(file));
  checkXcodeProject('ios');
  console.log(`syntax: ${files.length} native files and the Xcode project parse`);
}
