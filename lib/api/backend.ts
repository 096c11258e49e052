import { type FirebaseOptions, initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

/** The Firebase clients of one phone: the first argument of every function in this directory. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type CredentialStorage = ReactNativeAsyncStorage;

export function createBackend(options: FirebaseOptions, credentialStorage: CredentialStorage): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(credentialStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
