import { createManualDraft, createPlaces } from '@/tests/support/tracks';
import { openTrackEditor } from '@/tests/support/trackScreens';

test('adding a place to a draft with 50 places shows the limit', async () => {
  const { app } = await openTrackEditor(createManualDraft({ places: createPlaces(50) }));

  await app.pressControl('Add place');

  expect(await app.findByText('A track holds at most 50 places.')).toBeOnTheScreen();
  expect(app.getByText(/· 50 places ·/)).toBeOnTheScreen();
});
