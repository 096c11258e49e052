import { waitUntil } from '@/dev/simulated/waitUntil';
import { openMeTab } from '@/tests/support/profileScreens';

let phone, app;

beforeEach(async () => {
  ({ phone, app } = await openMeTab());
  await app.pressControl('Edit profile');
});

describe('with a new nickname typed', () => {
  beforeEach(() => app.enterText('Nickname', ' Théodore '));

  test('Save shows it on Me', async () => {
    await app.pressControl('Save');

    expect(await app.findByText('Théodore')).toBeOnTheScreen();
  });

  test('a failed save preserves the text', async () => {
    await phone.setOnline(false);

    await app.pressControl('Save');

    expect(await app.findByRole('alert')).toHaveTextContent(/^Can’t reach Flockway/);
    expect(app.getByLabelText('Nickname')).toHaveDisplayValue(/Théodore/);
  });

  test('Back asks before discarding it', async () => {
    await app.pressControl('Back');

    expect(await app.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('with a new photo picked', () => {
  beforeEach(async () => {
    await app.pressControl('Add a photo');
    await app.pressControl('Choose a photo');
    await app.findByRole('button', { name: 'Change photo' });
  });

  test('Save stores it in the profile', async () => {
    await app.pressControl('Save');

    await waitUntil(() =>
      expect(phone.session.ownProfile.store.getState().profile.avatarUrl).toMatch(/\.jpg$/),
    );
  });

  test('Discard deletes its file', async () => {
    const mediaPath = phone.runtime.store.getState().session.context.storage.resolvePath('media');
    const listFiles = () => phone.services.fileStore.listDirectory(mediaPath);
    await waitUntil(async () => (await listFiles()).length === 1);

    await app.pressControl('Back');
    await app.pressControl('Discard');

    await waitUntil(async () => expect(await listFiles()).toEqual([]));
  });
});
