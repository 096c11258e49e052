import { updateCurrentUser } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';

import { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import type { AppServices } from '@/lib/platform/appServices';

import { registerCleanup } from './cleanup';

// The SDK warns of each refused transaction or count, although the caller receives the error.
setLogLevel('error');

const runningPhones = new Set<SimulatedPhone>();

async function shutDownPhone(phone: SimulatedPhone) {
  if (runningPhones.delete(phone)) await phone.shutDown();
}

/** Starts a phone against the emulators, signed in as `user` unless it is null. */
export async function startPhone(user: { id: string } | null, overrides: Partial<AppServices> = {}) {
  const phone = new SimulatedPhone(overrides);
  runningPhones.add(phone);
  registerCleanup(() => shutDownPhone(phone));
  if (user) await phone.signIn(user.id);
  return phone;
}

/** Ends the app's process and starts a new one that has only its files and credentials. */
export async function restartPhone(phone: SimulatedPhone, { isOnline = true } = {}) {
  const { fileStore, backend } = phone.services;
  await phone.runtime.stop();
  const restartedPhone = await startPhone(null, { fileStore });
  await restartedPhone.setOnline(isOnline);
  await updateCurrentUser(restartedPhone.services.backend.auth, backend.auth.currentUser);
  await shutDownPhone(phone);
  await waitUntil(() => restartedPhone.session);
  return restartedPhone;
}
