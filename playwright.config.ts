import { defineConfig } from '@playwright/test';

import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from './e2e/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000 },
});
