import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { requireSetting } from '@/config/environment';
import { getBackendHost, METRO_PORT } from '@/dev/backend/addresses';
import { runCommand, runMain, shutDown } from '@/dev/backend/processes';
import { applyOfflineEnvironment, startBackend } from '@/dev/backend/startBackend';
import { seedBackend } from '@/dev/seed/seedBackend';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('No LAN address found; set EXPO_PUBLIC_DEV_HOST to the address that the phone reaches');
  }
  return lanInterface.address;
}

runMain(async () => {
  applyOfflineEnvironment();
  // Expo reads .env from its project directory, which here is dev/device.
  if (existsSync('.env')) process.loadEnvFile();
  requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
  process.env.EXPO_PUBLIC_DEV_HOST ??= findLanAddress();

  await startBackend({ name: 'dev', shouldWatch: true });
  await seedBackend();
  console.log(`The backend is open to the local network at ${getBackendHost()}.`);
  await shutDown(
    await runCommand('expo', ['start', 'dev/device', '--dev-client', '--port', String(METRO_PORT)]),
  );
});
