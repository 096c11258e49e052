import { createEmulatorBackend } from '@/dev/simulated/emulatorBackend';
import { type FileTable, MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { browserSessionPersistence } from 'firebase/auth';

import { displayStore } from './phoneWindow';

function createSessionFileTable(prefix: string): FileTable {
  return {
    get: (path) => sessionStorage.getItem(prefix + path) ?? undefined,
    set: (path, text) => sessionStorage.setItem(prefix + path, text),
    delete: (path) => sessionStorage.removeItem(prefix + path),
    keys: () =>
      Object.keys(sessionStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
  };
}

/** Its files and credentials survive a reload, which restarts the app. A new tab is a new phone. */
export function createBrowserPhone(name: string): SimulatedPhone {
  const phone = new SimulatedPhone({
    backend: createEmulatorBackend(name, browserSessionPersistence),
    fileStore: new MemoryFileStore(createSessionFileTable(`${name}/`)),
    errorReporter: { reportError: console.warn },
    restartApp: () => location.reload(),
  });
  Object.assign(window, { phone, displayStore });
  return phone;
}
