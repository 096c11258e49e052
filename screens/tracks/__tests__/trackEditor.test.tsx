import { waitUntil } from '@/dev/simulated/waitUntil';
import { createPlace } from '@/domain/tracks/trackEdits';
import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { findRegionPlace, findRouteOptions } from '@/tests/support/routePlanning';
import { createManualDraft, createRecordedDraft } from '@/tests/support/tracks';
import { getPlaceNames, openTrackEditor } from '@/tests/support/trackScreens';
import { createUser } from '@/tests/support/users';

test('Undo restores a removed place at its index', async () => {
  const { app } = await openTrackEditor();
  await app.pressControl(/^Place 2,/);
  await app.pressControl('Remove Stop 2');
  await app.findByText(/· 2 places ·/);

  await app.pressControl('Undo');

  await waitUntil(() => expect(getPlaceNames(app)).toEqual(['Stop 1', 'Stop 2', 'Stop 3']));
});

test('marks the places that others will not see', async () => {
  const { app } = await openTrackEditor(createRecordedDraft());

  expect(app.getAllByText('Hidden from others')).toHaveLength(2);
});

test('a note past the limit is refused', async () => {
  const { app } = await openTrackEditor();
  await app.pressControl(/^Place 1,/);
  await app.pressControl('Edit name and note');

  await app.enterText('Note', 'n'.repeat(2001));
  await app.pressControl('Save');

  expect(await app.findByText('Use at most 2,000 characters. You have 2,001.')).toBeOnTheScreen();
});

test('an edit after publishing offers Update', async () => {
  const { app } = await openTrackEditor();
  await app.pressControl('Publish');
  await app.findByText('Published to Community');

  await app.pressControl('River loop');
  await app.enterText('Title', 'Harbour loop');
  await app.pressControl('Save');

  expect(await app.findByRole('button', { name: 'Update' })).toBeOnTheScreen();
});

test('Unpublish makes a published track a draft', async () => {
  const { app } = await openTrackEditor();
  await app.pressControl('Publish');
  await app.findByText('Published to Community');

  await app.pressControl('More options');
  await app.pressControl('Unpublish');
  await app.pressControl('Unpublish track');

  expect(await app.findByRole('button', { name: 'Publish', disabled: false })).toBeOnTheScreen();
});

test('sharing a draft publishes it and sends a track card', async () => {
  const { user, app, trackId } = await openTrackEditor();
  const chatId = await createGroup([user, await createUser('Mara')], 'Sunday riders');

  await app.pressControl('Share');
  await app.pressControl('Publish and continue');
  await app.pressControl(/^Sunday riders/);

  await waitUntil(async () =>
    expect(await readStoredMessages(chatId)).toContainEqual(
      expect.objectContaining({ kind: 'track', body: { trackId, title: 'River loop' } }),
    ),
  );
});

test('Follow track opens Route preview for a draft', async () => {
  const regionPlaces = await Promise.all(['Old Mill', 'Town Hall'].map(findRegionPlace));
  const places = regionPlaces.map((place, index) => createPlace(`place-${index}`, place));
  const { app } = await openTrackEditor(createManualDraft({ places }));

  await app.pressControl('Follow track');

  await findRouteOptions(app);
  expect(app.getByRole('button', { name: 'Start with team' })).toBeOnTheScreen();
});

test('a track that is deleted offline is removed from the list immediately', async () => {
  const { phone, app } = await openTrackEditor();
  await phone.setOnline(false);

  await app.pressControl('More options');
  await app.pressControl('Delete track');
  await app.pressControl('Delete');

  expect(await app.findByText('No tracks yet')).toBeOnTheScreen();
});
