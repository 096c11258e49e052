import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { getBackendHost, getDevServerUrl, getPort, LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { bundleBackend } from './bundleBackend';
import { writeEmulatorProject } from './emulatorProject';
import { CACHE_DIRECTORY } from './paths';
import { startServer } from './processes';

/** Stops the tools from contacting update, telemetry and cloud metadata hosts. Child processes inherit it. */
export function applyOfflineEnvironment(): void {
  Object.assign(process.env, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
  });
}

export function isBackendRunning(): Promise<boolean> {
  return fetch(getDevServerUrl('/health')).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the Auth, Firestore and Functions emulators and the dev server, with their files in dev/cache/`name`. */
export async function startBackend({
  name,
  shouldWatch,
}: {
  name: 'dev' | 'test';
  shouldWatch: boolean;
}): Promise<void> {
  if (await isBackendRunning()) {
    throw new Error(`A backend is already running at ${getDevServerUrl()}; stop it first`);
  }
  console.log('Starting the emulators and the dev server…');

  const directory = join(CACHE_DIRECTORY, name);
  writeEmulatorProject(directory, getBackendHost() === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0');
  await bundleBackend(directory, shouldWatch);

  // The CLI finds running emulators through a file in the temporary directory.
  const temporaryDirectory = join(directory, 'tmp');
  mkdirSync(temporaryDirectory, { recursive: true });

  // With an inspector port, all functions share one process instead of starting one each.
  const emulatorArgs = [
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    `--inspect-functions=${getPort('inspector')}`,
  ];
  await Promise.all([
    startServer('firebase', ['emulators:start', ...emulatorArgs], {
      cwd: directory,
      env: { ...process.env, TMPDIR: temporaryDirectory, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
      logPath: join(directory, 'emulators.log'),
      readyPattern: /All emulators ready/,
      echoPattern: /Error:|"severity":"ERROR"|Failed to load/,
    }),
    startServer(process.execPath, [...(shouldWatch ? ['--watch'] : []), join(directory, 'server.js')], {
      logPath: join(directory, 'server.log'),
      readyPattern: /^Dev server is listening/,
      // The sign-in codes that it prints are of use only in development.
      echoPattern: name === 'dev' ? /./ : /Error/,
    }),
  ]);
}
