import { getMapFeatures } from '@/tests/support/map';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { createUser } from '@/tests/support/users';

test('after a 300 m walk with Record on, Track save shows a line and about 300 m', async () => {
  const phone = await startPhone(await createUser('Theo'));
  const [app] = renderApps(phone);
  await openRoutePreview(app, 'Alder Lighthouse', 'Walk');
  await app.pressControl('Start');
  await app.findByLabelText('Recording your track');

  await phone.movement.skipAhead(300);
  await app.pressControl('End navigation');

  await app.findByText('Save your track');
  const distanceM = parseInt(app.getByText(/^\d+ m$/).props.children, 10);
  expect(Math.abs(distanceM / 300 - 1)).toBeLessThanOrEqual(0.15);
  expect(getMapFeatures(app, 'trackLine')[0].geometry.coordinates.length).toBeGreaterThan(1);
});
