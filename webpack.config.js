/** Builds the browser preview: the same app, through react-native-web. */
const path = require('node:path');

const { inlineRequiresPlugin } = require('metro-transform-plugins');
const MinimizerPlugin = require('minimizer-webpack-plugin');
const { DefinePlugin } = require('webpack');

/** Libraries that ship JSX, Flow, TypeScript or worklets. */
const UNCOMPILED =
  /node_modules[\\/](expo[^\\/]*|@react-native[\\/]assets-registry|react-native-(reanimated|worklets|gesture-handler|circular-progress))[\\/]/;

/** As on a phone, what the app imports is evaluated when it is first used. */
const INLINE_REQUIRES = [
  'react-native-web',
  ['@babel/plugin-transform-modules-commonjs', { importInterop: 'none' }],
  inlineRequiresPlugin,
];

module.exports = (_env, { mode }) => {
  const development = mode === 'development';
  const babelRule = (files, presets, plugins = []) => ({
    test: /\.(js|tsx?)$/,
    ...files,
    loader: 'babel-loader',
    options: {
      configFile: false,
      sourceType: 'unambiguous',
      envName: mode,
      presets,
      plugins: [...plugins, 'react-native-worklets/plugin'],
    },
  });
  return {
    mode,
    context: __dirname,
    entry: ['./dev/preview/index.html', './assets/icon.svg', './dev/browser.tsx'],
    output: {
      path: path.join(__dirname, 'dist/preview'),
      assetModuleFilename: '[name][ext]',
      clean: true,
    },
    devtool: development && 'cheap-module-source-map',
    cache: {
      type: 'filesystem',
      cacheDirectory: path.join(__dirname, '.cache/webpack'),
      buildDependencies: { config: [__filename] },
    },
    resolve: {
      alias: { 'react-native$': 'react-native-web' },
      // The .web files are the libraries' own. The app has none.
      extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    },
    module: {
      // In development all is in one bundle, as on a phone, so that it works offline.
      parser: { javascript: { dynamicImportMode: development ? 'eager' : 'lazy' } },
      rules: [
        // Several libraries mix require() into ES modules and leave out file extensions.
        { test: /\.js$/, type: 'javascript/auto', resolve: { fullySpecified: false } },
        babelRule(
          {
            exclude: /node_modules/,
            // Its requires were imports, and must get the build that libraries import.
            resolve: { conditionNames: ['browser', 'module', 'import'] },
          },
          ['@babel/preset-typescript', ['@babel/preset-react', { runtime: 'automatic' }]],
          INLINE_REQUIRES
        ),
        babelRule({ include: UNCOMPILED }, [
          [
            'module:@react-native/babel-preset',
            // Modules are left to webpack, so that it can split and shake them.
            {
              dev: false,
              disableImportExportTransform: true,
              unstable_transformProfile: 'hermes-stable',
            },
          ],
        ]),
        {
          test: /\.(webp|png|wav)$/,
          type: development ? 'asset/inline' : 'asset/resource',
        },
        { test: /\.(html|svg|ttf)$/, type: 'asset/resource' },
      ],
    },
    plugins: [
      new DefinePlugin({
        __DEV__: development,
        'process.env': JSON.stringify({ EXPO_OS: 'web', NODE_ENV: mode }),
      }),
    ],
    optimization: {
      // webpack's own minifier lets one variable shadow another in the figure's code.
      minimizer: [new MinimizerPlugin({ minify: MinimizerPlugin.terserMinify })],
    },
    performance: false,
    stats: 'errors-warnings',
    infrastructureLogging: { level: 'warn' },
  };
};
