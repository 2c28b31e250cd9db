import { defineConfig } from '@playwright/test';

import { createConfig } from './e2e/support/createConfig';

export default defineConfig({
  ...createConfig(),
  testDir: 'e2e',
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts', use: { reducedMotion: 'reduce' } },
  ],
});
