import { setStringAsync } from 'expo-clipboard';

import { darkColors } from '@/constants/colors';
import { seedShare } from '@/dev/seed/seedSharing';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { formatPublicId } from '@/domain/users/publicId';
import { createGroup } from '@/tests/support/chats';
import { createTextContent } from '@/tests/support/messages';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let theo, phone, app;

beforeEach(async () => {
  theo = await createUser('Theo');
  phone = await startPhone(theo);
  [app] = renderApps(phone);
  await app.pressControl(/^Me/, 'tab');
});

function findButton(name) {
  return app.findByRole('button', { name });
}

test('pressing the ID copies it', async () => {
  await app.pressControl(/^Copy your ID/);

  const { publicId } = phone.session.ownProfile.store.getState().profile;
  expect(setStringAsync).toHaveBeenCalledWith(formatPublicId(publicId));
});

test('only a moderator has the Moderation queue', async () => {
  const rowOfTraveller = app.queryByRole('button', { name: 'Moderation queue' });
  const lena = await createUser('Lena');
  await adminContext.auth.setCustomUserClaims(lena.id, { moderator: true });

  await phone.signIn(lena.id);
  await app.pressControl(/^Me/, 'tab');

  expect(await findButton('Moderation queue')).toBeOnTheScreen();
  expect(rowOfTraveller).toBeNull();
});

describe('settings', () => {
  test('the units apply at once', async () => {
    await app.pressControl('Units, Kilometres');
    await app.pressControl('Miles', 'radio');

    expect(await app.findByLabelText('Travelled, 0 ft')).toBeOnTheScreen();
  });

  test('the appearance applies at once', async () => {
    await app.pressControl('Appearance, Match phone');
    await app.pressControl('Dark', 'radio');

    await findButton('Appearance, Dark');
    expect(app.getByText('Theo')).toHaveStyle({ color: darkColors.onSurface });
  });

  test('the navigation rows change their settings', async () => {
    await app.pressControl('Voice guidance', 'switch');
    await app.pressControl('Read messages aloud', 'switch');
    await app.pressControl('Default mode, Drive');
    await app.pressControl('Moto', 'radio');

    await findButton('Default mode, Moto');
    expect(phone.session.settings.store.getState()).toMatchObject({
      isVoiceEnabled: false,
      isReadAloudEnabled: false,
      defaultMode: 'moto',
    });
  });

  test('Battery use shows the battery notice again', async () => {
    await app.pressControl('Battery use');

    expect(await app.findByText('Navigation uses more battery')).toBeOnTheScreen();
  });
});

describe('with a new nickname typed', () => {
  beforeEach(async () => {
    await app.pressControl('Edit profile');
    await app.enterText('Nickname', ' Théodore ');
  });

  test('Save shows it on Me', async () => {
    await app.pressControl('Save');

    expect(await app.findByText('Théodore')).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    await phone.setOnline(false);

    await app.pressControl('Save');

    expect(await app.findByRole('alert')).toHaveTextContent(/^Can’t reach Flockway/);
    expect(app.getByLabelText('Nickname')).toHaveDisplayValue(/Théodore/);
  });

  test('Back asks before discarding it', async () => {
    await app.pressControl('Back');

    expect(await app.findByText('Discard your new nickname?')).toBeOnTheScreen();
  });
});

describe('Permissions', () => {
  test('Allow grants a permission that the system can still ask for', async () => {
    phone.permissions.store.setState({ microphone: 'undetermined' });
    await app.pressControl('Permissions');

    await app.pressControl('Allow, Microphone');

    await waitUntil(() => expect(app.getAllByText('Allowed')).toHaveLength(5));
  });

  test('a permission that is granted in the settings shows on return', async () => {
    phone.permissions.store.setState({ camera: 'denied' });
    await app.pressControl('Permissions');
    await app.pressControl('Open settings, Camera');

    phone.setForeground(false);
    phone.permissions.store.setState({ camera: 'granted' });
    phone.setForeground(true);

    await waitUntil(() => expect(app.getAllByText('Allowed')).toHaveLength(5));
  });
});

test('signing out with an unsent message warns first', async () => {
  const chatId = await createGroup([theo]);
  await phone.setOnline(false);
  await phone.session.outbox.enqueueMessage(chatId, createTextContent('On my way'));
  await app.pressControl('Sign out');
  await app.findByText('1 item hasn’t been sent');

  await app.pressControl('Sign out anyway');

  expect(await findButton('Send code')).toBeOnTheScreen();
});

test('signing out offline warns that a share cannot be ended', async () => {
  await seedShare(adminContext, theo, await createUser('Mara'));
  await findButton('Who can see me, 1 friend');
  await phone.setOnline(false);
  await app.findByText('You’re offline. Your settings still work.');

  await app.pressControl('Sign out');

  expect(await app.findByText(/1 friend can still see your last position/)).toBeOnTheScreen();
});

describe('Delete account', () => {
  async function confirmDeletion() {
    await app.pressControl('Delete account');
    await app.pressControl('Delete my account');
    await app.pressControl('Delete for good');
  }

  test('returns to Sign-in and removes the files of the user', async () => {
    await confirmDeletion();

    await findButton('Send code');
    await waitUntil(async () => expect(await phone.services.fileStore.listDirectory('users')).toEqual([]));
  });

  test('can be retried after a failure', async () => {
    await phone.setOnline(false);
    await confirmDeletion();
    await app.findByRole('alert');
    await phone.setOnline(true);

    await app.pressControl('Retry deleting');

    expect(await findButton('Send code')).toBeOnTheScreen();
  });
});
