import { join } from 'node:path';

import { METRO_PORT } from '@/dev/backend/addresses';
import { CACHE_DIRECTORY } from '@/dev/backend/paths';
import { runMain, startServer } from '@/dev/backend/processes';
import { applyOfflineEnvironment, startBackend } from '@/dev/backend/startBackend';
import { seedBackend } from '@/dev/seed/seedBackend';

const PREVIEW_URL = `http://localhost:${METRO_PORT}`;

/** Requests the page's bundle, which Metro builds on first request. */
async function buildPreviewBundle(): Promise<void> {
  const page = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro responded with status ${response.status}: ${body}`);
}

runMain(async () => {
  applyOfflineEnvironment();
  await startBackend({ name: 'dev', shouldWatch: true });
  await seedBackend();
  await startServer('tsx', ['dev/team/teammateServer.ts'], {
    logPath: join(CACHE_DIRECTORY, 'dev/teammates.log'),
    readyPattern: /^Teammate server is listening/,
    echoPattern: /Error/,
  });

  console.log('Bundling the preview…');
  await startServer('expo', ['start', 'dev/browser', '--web', '--port', String(METRO_PORT)], {
    env: { ...process.env, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    logPath: join(CACHE_DIRECTORY, 'dev/metro.log'),
    readyPattern: /[Ww]aiting on/,
    echoPattern: /Bundling failed|Unable to resolve|SyntaxError/,
  });
  await buildPreviewBundle();
  console.log(`Preview: ${PREVIEW_URL}`);
});
