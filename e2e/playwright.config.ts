import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import { CHROMIUM_ARGS, findChromium } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: '**/screenshots/**',
  globalSetup: join(import.meta.dirname, 'support/globalSetup.ts'),
  // Workers inherit the name, and two runs at once do not empty each other's folder.
  outputDir: (process.env.E2E_OUTPUT ??= join(import.meta.dirname, `test-results/${process.pid}`)),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  // Generous, because the map is drawn without a graphics card.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
});
