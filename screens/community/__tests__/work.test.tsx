import { waitFor } from '@testing-library/react-native';

import { renderItem } from '@/tests/support/communityScreens';
import { getCameraMove } from '@/tests/support/map';
import { startPhone } from '@/tests/support/phones';
import { createPlaces } from '@/tests/support/tracks';
import { createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

test('the map of a work centres on the place that is selected from its list', async () => {
  const user = await createUser('Theo');
  const work = { title: `Loop ${user.id}`, places: createPlaces(3) };
  await createWork(user, work);
  const app = await renderItem(await startPhone(user), work, 'Published tracks');
  await app.pressControl('Show on the map');
  await app.pressControl('Places');

  await app.pressControl('Stop 3');

  const { lat, lon } = work.places[2];
  await waitFor(() => expect(getCameraMove(app).center).toEqual({ lat, lon }));
});
