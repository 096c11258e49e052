import { getLineLengthM } from '@/domain/geo/spherical';
import { findRegionPlace, pickPlace } from '@/tests/support/routePlanning';
import { openTracksTab } from '@/tests/support/trackScreens';

const PLACE_NAMES = ['Old Mill', 'Town Hall', 'Alder Lighthouse'];

test('a manual track with three searched places appears in Tracks as a draft with the summed distance', async () => {
  const { app } = await openTracksTab();
  await app.findByText('No tracks yet');

  await app.pressControl('New track');
  for (const name of PLACE_NAMES) {
    await app.pressControl('Add place');
    await pickPlace(app, name, 'Add to track');
  }
  await app.pressControl('Continue');
  await app.enterText('Title', 'River loop');
  await app.pressControl('Save track');
  await app.findByRole('button', { name: 'Publish' });
  await app.pressControl('Back');

  const expectedKm = getLineLengthM(await Promise.all(PLACE_NAMES.map(findRegionPlace))) / 1000;
  const expectedLabel = `River loop, Drive, Today, ${expectedKm.toFixed(1)} km, 3 places, Draft, Saved`;
  expect(await app.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
