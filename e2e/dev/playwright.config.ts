import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PORT = 18_081;
const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  // The first page load waits for Metro to build the whole bundle.
  timeout: 600_000,
  workers: 1,
  use: { ...baseConfig.use, baseURL },
  webServer: {
    command: `npm run dev -- --localhost --port ${PORT}`,
    cwd: '../..',
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    url: baseURL,
    timeout: 180_000,
  },
});
