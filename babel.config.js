const preset = 'module:@react-native/babel-preset';

// Metro's inline requires defer only named imports. This defers the app's
// default imports too, which keeps unopened screens off the launch path.
const lazyOverride = {
  test: ['./App.tsx', './src'],
  presets: [[preset, { lazyImportExportTransform: () => true }]],
};

// The preset expands `\p{L}` to `\u{...}` ranges. highlight.js recompiles its
// patterns without the `u` flag, which throws on them (Python, XML).
const highlightOverride = {
  test: /node_modules[\\/]highlight\.js[\\/]/,
  plugins: ['@babel/plugin-transform-unicode-regex'],
};

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    presets: [preset],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    overrides: isMetro
      ? [highlightOverride, lazyOverride]
      : [highlightOverride],
  };
};
