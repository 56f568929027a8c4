import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
