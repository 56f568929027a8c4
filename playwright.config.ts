import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/chromium';
import { DESKTOP_PORT, PREVIEW_PORT } from './e2e/ports';

export function serveBuild(entryName: string, port: number) {
  const options = `--config ${entryName}/vite.config.mts`;
  return {
    command: `vite build ${options} && vite preview ${options} --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  };
}

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: getLaunchOptions(),
  },
  webServer: [
    serveBuild('dev', PREVIEW_PORT),
    serveBuild('desktop', DESKTOP_PORT),
  ],
});
