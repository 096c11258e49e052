import { waitUntil } from '@/dev/simulated/waitUntil';
import { deleteAccount } from '@/functions/src/account/deleteAccount';
import { signOutUser } from '@/lib/api/auth';
import { startPhone } from '@/tests/support/phones';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext, createUser } from '@/tests/support/users';

import { purgeDeletedAccounts } from '../purgeDeletedAccounts';

let user, phone;

beforeEach(async () => {
  user = await createUser('Theo');
  phone = await startPhone(user);
  await phone.session.settings.updateSettings({ defaultMode: 'moto' });
  await waitUntil(() => phone.session.ownProfile.store.getState().profile !== null);
});

function deleteAccountOnServer() {
  return deleteAccount(adminContext, createCaller(user.id), { userId: user.id });
}

function listStoredUserIds() {
  return phone.services.fileStore.listDirectory('users');
}

/** Signs out as the Auth SDK does when the server refuses its refresh token. */
async function expireCredentials() {
  await signOutUser(phone.services.backend);
  await waitUntil(() => phone.runtime.store.getState().status === 'signedOut');
}

test('a signed-in phone deletes the files of an account that another phone deleted', async () => {
  await deleteAccountOnServer();

  await waitUntil(async () => expect(await listStoredUserIds()).toEqual([]));
});

test('a phone that was off during the deletion deletes the files at its next launch', async () => {
  await phone.runtime.stop();
  await deleteAccountOnServer();

  await startPhone(null, { fileStore: phone.services.fileStore });

  await waitUntil(async () => expect(await listStoredUserIds()).toEqual([]));
});

test('a phone that was offline during the deletion deletes the files on reconnection', async () => {
  await phone.setOnline(false);
  await expireCredentials();
  await deleteAccountOnServer();

  await phone.setOnline(true);

  await waitUntil(async () => expect(await listStoredUserIds()).toEqual([]));
});

test('the files of a disabled account are retained', async () => {
  await adminContext.auth.updateUser(user.id, { disabled: true });
  await expireCredentials();

  await purgeDeletedAccounts(phone.services);

  expect(await listStoredUserIds()).toEqual([user.id]);
});

test('the files are retained while the server is unreachable', async () => {
  await phone.setOnline(false);
  await deleteAccountOnServer();

  await expect(purgeDeletedAccounts(phone.services)).rejects.toThrow('common/UNREACHABLE');

  expect(await listStoredUserIds()).toEqual([user.id]);
});
