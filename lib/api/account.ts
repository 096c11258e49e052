import {
  ACCOUNT_DELETION_TIMEOUT_MS,
  deleteAccountContract,
  getAccountStatusContract,
} from '@/domain/users/contracts';

import type { Backend } from './backend';
import { callFunction } from './callFunction';

export async function deleteAccount(backend: Backend, userId: string): Promise<void> {
  await callFunction(backend, deleteAccountContract, { userId }, ACCOUNT_DELETION_TIMEOUT_MS);
}

export async function isAccountDeleted(backend: Backend, userId: string): Promise<boolean> {
  return (await callFunction(backend, getAccountStatusContract, { userId })).isDeleted;
}
