import path from 'node:path';
import { defineConfig, mergeConfig } from 'vite';
import { createBrowserConfig } from '../browser/viteConfig.mts';
import { serveDirectories } from './serveDirectories.mts';

const directoryPaths = [
  path.join(import.meta.dirname, 'sample', 'tidepool-docs'),
];
if (process.env.DOCS_DIRECTORY) {
  directoryPaths.push(path.resolve(process.env.DOCS_DIRECTORY));
}

export default defineConfig(({ mode }) =>
  mergeConfig(createBrowserConfig('dev', mode === 'development'), {
    plugins: [serveDirectories(directoryPaths)],
    build: {
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(page =>
          path.join(import.meta.dirname, page),
        ),
      },
    },
  }),
);
