import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '../../scripts/findChromium';

const PORT = Number(process.env.E2E_PORT ?? 8090);
const BASE_URL = `http://localhost:${PORT}`;

/** The Playwright settings for a phone-sized Chromium against the browser preview. */
export function createConfig({ serverFlags = '', browserFlags = [] as string[] } = {}): PlaywrightTestConfig {
  return {
    timeout: 300_000,
    expect: { timeout: 20_000 },
    workers: Number(process.env.E2E_WORKERS ?? 2),
    reporter: 'list',
    use: {
      baseURL: BASE_URL,
      actionTimeout: 30_000,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-CA',
      timezoneId: 'America/Toronto',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-background-networking', ...browserFlags],
      },
    },
    webServer: {
      command: `npm run dev -- --port ${PORT} ${serverFlags}`,
      url: BASE_URL,
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
      env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    },
  };
}
