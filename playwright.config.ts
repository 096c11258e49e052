import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { METRO_PORT } from '@/dev/backend/addresses';

const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

function findChromium(): string {
  const candidates = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const path = [String(process.env.CHROMIUM_PATH ?? ''), ...candidates].find(existsSync);
  if (path === undefined) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return path;
}

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'dev/screenshots' },
  ],
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-sync'] },
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
