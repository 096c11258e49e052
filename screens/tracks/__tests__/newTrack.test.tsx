import { fireEvent } from '@testing-library/react-native';

import { longPressMap } from '@/tests/support/map';
import { findRegionPlace } from '@/tests/support/routePlanning';
import { openTracksTab } from '@/tests/support/trackScreens';

async function openNewTrack(placeNames) {
  const { phone, app } = await openTracksTab();
  await app.pressControl('Add a track');
  await app.findByRole('button', { name: 'Add place' });
  for (const name of placeNames) {
    await longPressMap(app, await findRegionPlace(name));
    await app.findByText(name);
  }
  return { phone, app };
}

test('Back asks before discarding a place from a long press', async () => {
  const { app } = await openNewTrack(['Town Hall']);

  await app.pressControl('Back');

  expect(await app.findByText('Discard this track?')).toBeOnTheScreen();
});

test('submitting the title twice creates one track', async () => {
  const { phone, app } = await openNewTrack(['Town Hall', 'Old Mill']);
  await app.pressControl('Continue');
  await app.enterText('Title', 'River loop');

  fireEvent(app.getByLabelText('Title'), 'submitEditing');
  fireEvent(app.getByLabelText('Title'), 'submitEditing');

  await app.findByRole('button', { name: 'Publish' });
  expect(phone.session.tracks.listTracks()).toHaveLength(1);
});
