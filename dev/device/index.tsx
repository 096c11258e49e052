// A development build on a phone: the production adapters, against the backend of `npm run dev:device`.
import 'intl-pluralrules';

import { App } from '@/App';
import { connectToEmulators, EMULATOR_OPTIONS } from '@/dev/simulated/emulatorBackend';
import { createBackend } from '@/lib/api/backend';
import { secureCredentialStorage } from '@/lib/platform/credentials/secureCredentialStorage';
import { createDeviceServices } from '@/lib/platform/deviceServices';
import { AppRuntime } from '@/lib/services/AppRuntime';
import { registerRootComponent } from 'expo';

const backend = connectToEmulators(createBackend(EMULATOR_OPTIONS, secureCredentialStorage));
const runtime = new AppRuntime({
  ...createDeviceServices(),
  backend,
  errorReporter: { reportError: console.error },
});

registerRootComponent(() => <App runtime={runtime} />);
