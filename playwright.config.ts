import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getStackConfig } from './dev/stack/config';

const stack = getStackConfig('e2e');
const isCi = Boolean(process.env.CI);

function findChromiumPath(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((entry) => path.join(entry, 'chromium'));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: isCi,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: stack.previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      name: 'backend',
      command: 'npm run -s e2e:backend',
      url: `http://127.0.0.1:${stack.ports.readiness}`,
      reuseExistingServer: !isCi,
      timeout: 240_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      name: 'preview',
      command: 'npm run -s e2e:preview',
      url: stack.previewUrl,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
  ],
});
