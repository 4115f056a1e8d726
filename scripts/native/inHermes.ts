/** Runs one launch in the Hermes VM, as bytecode, which is how a phone runs it. */
import { readFileSync, writeFileSync } from 'node:fs';

import { memoize } from 'lodash-es';

import { fakeNativeSide, OUTPUT, read, run } from './tools';
import { encodeLaunch, type Launch, type Outcome } from '../../dev/fakeNative/launch';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** A crash report keeps only the frames in a file of this name. */
const NAME_ON_PHONE = { ios: 'main.jsbundle', android: 'index.android.bundle' };

export function compile(source: string, bytecode: string): void {
  run(
    HERMESC,
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    source
  );
}

/** The VM takes one file, so the fake is compiled in front of the bundle. */
const bytecodeWithFake = memoize((bundle: string): Buffer => {
  const source = `${OUTPUT}/withFake.js`;
  writeFileSync(source, fakeNativeSide() + read(bundle));
  compile(source, `${source}.hbc`);
  return readFileSync(`${source}.hbc`);
});

export function launchInHermes(
  vm: string,
  bundle: string,
  launch: Omit<Launch, 'engine'>
): Outcome {
  const program = `${OUTPUT}/${NAME_ON_PHONE[launch.platform]}`;
  const epilogue = encodeLaunch({ ...launch, engine: 'Hermes' });
  writeFileSync(program, Buffer.concat([bytecodeWithFake(bundle), epilogue]));
  return JSON.parse(run(vm, '-b', program));
}
