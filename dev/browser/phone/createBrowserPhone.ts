import { browserMediaPicker, browserMicrophone } from '@/dev/media/browserCapture';
import { browserMediaFiles, createBrowserMediaStore } from '@/dev/media/browserMediaFiles';
import { createEmulatorBackend } from '@/dev/simulated/emulatorBackend';
import { type FileTable, MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { browserDocumentExchange } from '@/dev/tracks/browserDocumentExchange';
import { createErrorReporter } from '@/lib/platform/errors/errorReporter';
import { ExpoClipPlayer } from '@/lib/platform/media/ExpoClipPlayer';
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
  const backend = createEmulatorBackend(name, browserSessionPersistence);
  const phone = new SimulatedPhone({
    backend,
    mediaStore: createBrowserMediaStore(backend),
    documentExchange: browserDocumentExchange,
    mediaFiles: browserMediaFiles,
    clipPlayer: new ExpoClipPlayer(),
    fileStore: new MemoryFileStore(createSessionFileTable(`${name}/`)),
    errorReporter: createErrorReporter(console.warn),
    restartApp: () => location.reload(),
  });
  phone.mediaPicker.delegate = browserMediaPicker;
  phone.microphone.delegate = browserMicrophone;
  phone.movement.start();
  Object.assign(window, { phone, displayStore });
  return phone;
}
