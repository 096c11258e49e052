import { signInAsUser } from '@/dev/simulated/emulatorBackend';
import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

test('an offline restart restores the profile', async () => {
  const phone = await startPhone(await createUser('Theo'));
  await waitUntil(() => phone.session.ownProfile.store.getState().profile !== null);

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(restartedPhone.session.ownProfile.store.getState().profile).toMatchObject({ nickname: 'Theo' });
});

test("an offline restart restores other users' names", async () => {
  const mara = await createUser('Mara');
  const phone = await startPhone(await createUser('Theo'));
  await phone.session.profiles.getProfile(mara.id);

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  await expect(restartedPhone.session.profiles.getProfile(mara.id)).resolves.toMatchObject({
    nickname: 'Mara',
  });
});

test("a second user on the phone does not get the first user's settings", async () => {
  const phone = await startPhone(await createUser('Theo'));
  await phone.session.settings.updateSettings({ defaultMode: 'moto' });

  await phone.signIn((await createUser('Mara')).id);

  expect(phone.session.settings.store.getState().defaultMode).toBe('drive');
});

test('signing out works offline', async () => {
  const phone = await startPhone(await createUser('Theo'));
  await phone.setOnline(false);

  await phone.runtime.signOut();

  expect(phone.runtime.store.getState().status).toBe('signedOut');
});

test('no session starts while its files cannot be read', async () => {
  const fileStore = new MemoryFileStore();
  jest.spyOn(fileStore, 'readText').mockRejectedValue(new Error('Input/output error'));
  const phone = await startPhone(null, { fileStore });

  await signInAsUser(phone.services.backend, (await createUser('Theo')).id);

  await waitUntil(() => expect(phone.runtime.store.getState().status).toBe('failed'));
});
