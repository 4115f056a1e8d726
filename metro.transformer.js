/**
 * Metro bundles a library whole. A `*.shaken.ts` file re-exports the few names that we use
 * of a large one, and here esbuild fills it with just the code behind those names.
 */
const upstream = require('@react-native/metro-babel-transformer');
const { build } = require('esbuild');

const { dependencies } = require('./package.json');

/** Both support tree shaking. Reanimated, for one, has crashed in release under it. */
const SHAKEN = /^(@sentry|zod)(\/|$)/;

const leaveOthersToMetro = {
  name: 'leave-others-to-metro',
  setup({ onResolve }) {
    onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === 'entry-point' || SHAKEN.test(path) ? null : { external: true }
    );
  },
};

async function shake(filename, projectRoot) {
  const { outputFiles } = await build({
    entryPoints: [filename],
    absWorkingDir: projectRoot,
    bundle: true,
    write: false,
    format: 'cjs',
    platform: 'neutral',
    mainFields: ['module', 'main'],
    conditions: ['react-native'],
    plugins: [leaveOthersToMetro],
  });
  return outputFiles[0].text;
}

module.exports = {
  async transform(file) {
    const src = file.filename.endsWith('.shaken.ts')
      ? await shake(file.filename, file.options.projectRoot)
      : file.src;
    return upstream.transform({ ...file, src });
  },
  // A shaken file changes with its library's version, which Metro cannot see.
  getCacheKey: (...args) => upstream.getCacheKey(...args) + JSON.stringify(dependencies),
};
