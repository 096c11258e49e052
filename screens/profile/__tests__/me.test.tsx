import { setStringAsync } from 'expo-clipboard';

import { formatPublicId } from '@/domain/users/publicId';
import { openMeTab } from '@/tests/support/profileScreens';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('pressing the ID copies it', async () => {
  const { phone, app } = await openMeTab();

  await app.pressControl(/^Copy your ID/);

  const { publicId } = phone.session.ownProfile.store.getState().profile;
  expect(setStringAsync).toHaveBeenCalledWith(formatPublicId(publicId));
});

test('a moderator has the Moderation queue', async () => {
  const moderator = await createUser('Lena');
  await adminContext.auth.setCustomUserClaims(moderator.id, { moderator: true });

  const { app } = await openMeTab(moderator);

  expect(await app.findByRole('button', { name: 'Moderation queue' })).toBeOnTheScreen();
});

test('a user without the moderator role has no Moderation queue', async () => {
  const { app } = await openMeTab();

  await app.findByLabelText('Posts, 0');

  expect(app.queryByRole('button', { name: 'Moderation queue' })).toBeNull();
});
