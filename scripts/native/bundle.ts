/** Makes a release bundle, compiles it for Hermes, and checks its size and contents. */
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { relative } from 'node:path';

import { BUILD_ENVIRONMENT, checkBuildVariables } from './buildVariables';
import { compile } from './inHermes';
import { bundleOf, OUTPUT, type Platform, read, runWith } from './tools';

const MOST_MEGABYTES = 6.5;
const NOT_FOR_RELEASE = /^(dev|e2e|scripts|server)\/|^src\/.*__tests__/;

const megabytesOf = (path: string): number => statSync(path).size / 1e6;

export function checkBundle(platform: Platform): void {
  const bundle = bundleOf(platform);
  runWith(BUILD_ENVIRONMENT)(
    'react-native',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${OUTPUT}/${platform}-assets`
  );

  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`));
  const files = sources.map((source) => relative('.', source));
  assert.ok(files.includes('index.js'), 'The source map does not name our files');
  const strays = files.filter((file) => NOT_FOR_RELEASE.test(file));
  assert.equal(strays.length, 0, `The ${platform} release holds ${strays.join(', ')}`);

  checkBuildVariables(read(bundle));
  compile(bundle, `${bundle}.hbc`);

  const size = megabytesOf(bundle);
  const bytecode = megabytesOf(`${bundle}.hbc`);
  console.log(
    `${platform}: ${size.toFixed(2)} MB of JavaScript (at most ${MOST_MEGABYTES}), ${bytecode.toFixed(2)} MB of bytecode`
  );
  assert.ok(size <= MOST_MEGABYTES, `The ${platform} bundle is too large`);
}
