import { copyFileSync, mkdirSync, watchFile, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import functionsManifest from '@/functions/package.json';

import { getPort, LOOPBACK_HOST } from './addresses';
import { PROJECT_DIRECTORY } from './paths';

const RULES_FILE_NAME = 'firestore.rules';
const RULES_POLL_INTERVAL_MS = 500;

/** Writes the Firebase project that the emulators serve, with this backend's ports, into `directory`. */
export function writeEmulatorProject(directory: string, listenHost: string): void {
  const config = {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host: listenHost, port: getPort('auth') },
      firestore: {
        host: listenHost,
        port: getPort('firestore'),
        websocketPort: getPort('firestoreWebSocket'),
      },
      functions: { host: listenHost, port: getPort('functions') },
      hub: { host: LOOPBACK_HOST, port: getPort('hub') },
      logging: { host: LOOPBACK_HOST, port: getPort('logging') },
      eventarc: { host: LOOPBACK_HOST, port: getPort('eventarc') },
      tasks: { host: LOOPBACK_HOST, port: getPort('tasks') },
      ui: { enabled: false },
      // Rule and function tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  mkdirSync(join(directory, 'functions'), { recursive: true });
  writeFileSync(join(directory, 'firebase.json'), JSON.stringify(config));
  writeFileSync(
    join(directory, 'functions/package.json'),
    JSON.stringify({ main: 'index.js', dependencies: functionsManifest.dependencies }),
  );

  // The CLI accepts no path outside its project directory. The emulator reloads the copy when it changes.
  const rulesPath = join(PROJECT_DIRECTORY, RULES_FILE_NAME);
  const copyRules = (): void => copyFileSync(rulesPath, join(directory, RULES_FILE_NAME));
  copyRules();
  watchFile(rulesPath, { interval: RULES_POLL_INTERVAL_MS, persistent: false }, copyRules);
}
