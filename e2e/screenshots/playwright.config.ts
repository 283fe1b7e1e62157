import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.ts',
  testIgnore: ['playwright.config.ts', 'support/**'],
  globalSetup: '../support/buildPreview.ts',
  outputDir: '../../test-results',
  timeout: 180_000,
  use: { deviceScaleFactor: 2 },
});
