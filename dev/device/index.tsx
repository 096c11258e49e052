// A development build on a phone: the production adapters, against the backend of `npm run dev:device`.
import 'intl-pluralrules';

import { App } from '@/App';
import { requireSetting } from '@/config/environment';
import { getDevMediaBaseUrl } from '@/dev/media/mediaAddresses';
import { connectToEmulators, EMULATOR_OPTIONS } from '@/dev/simulated/emulatorBackend';
import { createBackend } from '@/lib/api/backend';
import { createPresignedMediaStore } from '@/lib/api/mediaStore';
import { secureCredentialStorage } from '@/lib/platform/credentials/secureCredentialStorage';
import { createDeviceServices } from '@/lib/platform/deviceServices';
import { createErrorReporter } from '@/lib/platform/errors/errorReporter';
import { createMapboxProvider } from '@/lib/platform/map/mapboxProvider';
import { putExpoFile } from '@/lib/platform/media/expoMediaFiles';
import { AppRuntime } from '@/lib/services/AppRuntime';
import { registerRootComponent } from 'expo';

const backend = connectToEmulators(createBackend(EMULATOR_OPTIONS, secureCredentialStorage));
const runtime = new AppRuntime({
  ...createDeviceServices(),
  backend,
  mediaStore: createPresignedMediaStore(backend, getDevMediaBaseUrl(), putExpoFile),
  errorReporter: createErrorReporter(console.error),
});
const mapProvider = createMapboxProvider(
  requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
);

registerRootComponent(() => <App runtime={runtime} mapProvider={mapProvider} />);
