const preset = 'module:@react-native/babel-preset';

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  return {
    presets: [preset],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    // Metro's inline requires defer only named imports. This defers the app's
    // default imports too, which keeps unopened screens off the launch path.
    overrides: isMetro
      ? [
          {
            test: ['./App.tsx', './src'],
            presets: [[preset, { lazyImportExportTransform: () => true }]],
          },
        ]
      : [],
  };
};
