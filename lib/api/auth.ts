import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { requestCodeContract, verifyCodeContract } from '@/domain/auth/contracts';
import type { SignInAddress } from '@/domain/auth/signInAddress';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { throwAppError } from './firebaseErrors';

export async function requestCode(backend: Backend, address: SignInAddress): Promise<void> {
  await callFunction(backend, requestCodeContract, { address });
}

/** Consumes `code` and returns a custom token. */
export async function verifyCode(backend: Backend, address: SignInAddress, code: string): Promise<string> {
  const { customToken } = await callFunction(backend, verifyCodeContract, { address, code });
  return customToken;
}

export async function signInWithToken(backend: Backend, customToken: string): Promise<void> {
  await signInWithCustomToken(backend.auth, customToken).catch(throwAppError);
}

export function signOutUser(backend: Backend): Promise<void> {
  return signOut(backend.auth).catch(throwAppError);
}

/** Calls `listener` once the stored credentials are loaded, and on each sign-in and sign-out. */
export function subscribeToUserId(backend: Backend, listener: (userId: string | null) => void): Unsubscribe {
  return onAuthStateChanged(backend.auth, (user) => listener(user?.uid ?? null));
}
