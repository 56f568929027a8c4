import path from 'node:path';
import { defineConfig } from '@playwright/test';
import testConfig, { serveBuild } from '../../playwright.config';
import { PREVIEW_PORT } from '../ports';
import type { VariantOptions } from './fixture';

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 44, bottom: 24 },
};

const VARIANTS = {
  phone: PHONE,
  small: { viewport: { width: 320, height: 640 }, insets: { top: 24 } },
  landscape: {
    viewport: { width: 844, height: 390 },
    insets: { left: 44, right: 44, bottom: 20 },
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
  },
  'large-text': { ...PHONE, hasLargeText: true },
};

export default defineConfig<VariantOptions>({
  ...testConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  fullyParallel: true,
  use: {
    ...testConfig.use,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    isMobile: true,
  },
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use })),
  webServer: {
    ...serveBuild('dev', PREVIEW_PORT),
    cwd: path.join(__dirname, '..', '..'),
  },
});
