import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { Plugin, UserConfig } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Libraries publish their browser implementation as a `.web.*` file. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Libraries that publish untranspiled JSX in `.js` files. */
const JSX_IN_JS = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin, which Metro runs through babel.config.js. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /\/src\/.*\.tsx?$|\/(react-native-gesture-handler|@gorhom)\/.*\.m?js$/,
        code: /react-native-(reanimated|worklets)|use\w+Gesture|['"]worklet['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
          retainLines: true,
        });
        return result?.code;
      },
    },
  };
}

/** The configuration that runs the app on react-native-web. */
export function createBrowserConfig(
  name: string,
  isDevelopment: boolean,
): UserConfig {
  const define = { __DEV__: String(isDevelopment), global: 'globalThis' };
  return {
    root: path.join(PROJECT_DIRECTORY, name),
    cacheDir: path.join(PROJECT_DIRECTORY, '.cache', 'vite', name),
    plugins: [transformWorklets(), react()],
    define,
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        plugins: [transformWorklets()],
        moduleTypes: JSX_IN_JS,
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'dist', name),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes: JSX_IN_JS,
        checks: { pluginTimings: false },
      },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
  };
}
