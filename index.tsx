// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { readEnvironment } from '@/config/environment';
import { createBackend } from '@/lib/api/backend';
import { createPresignedMediaStore } from '@/lib/api/mediaStore';
import { secureCredentialStorage } from '@/lib/platform/credentials/secureCredentialStorage';
import { createDeviceServices } from '@/lib/platform/deviceServices';
import { createSentryErrorReporter } from '@/lib/platform/errors/sentryErrorReporter';
import { createMapboxProvider } from '@/lib/platform/map/mapboxProvider';
import { putExpoFile } from '@/lib/platform/media/expoMediaFiles';
import { AppRuntime } from '@/lib/services/AppRuntime';

import { App } from './App';

void preventAutoHideAsync();

const environment = readEnvironment();
const errorReporter = createSentryErrorReporter(environment.sentryDsn);
const backend = createBackend(environment.firebase, secureCredentialStorage);
const mediaStore = createPresignedMediaStore(backend, environment.mediaBaseUrl, putExpoFile);
const runtime = new AppRuntime({ ...createDeviceServices(), backend, mediaStore, errorReporter });
const mapProvider = createMapboxProvider(environment.mapboxToken);

registerRootComponent(() => <App runtime={runtime} mapProvider={mapProvider} />);
