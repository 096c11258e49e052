import { waitUntil } from '@/dev/simulated/waitUntil';
import { openMeTab } from '@/tests/support/profileScreens';

let phone, app;

beforeEach(async () => {
  ({ phone, app } = await openMeTab());
});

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
