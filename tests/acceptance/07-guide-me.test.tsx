import { openChat } from '@/tests/support/chatScreens';
import { renderApps } from '@/tests/support/renderApps';
import { pickPlace } from '@/tests/support/routePlanning';
import { startSharingPhones } from '@/tests/support/sharing';

// The limit of 2 s depends on the machine's load, so dev/benchmarks/sharing.benchmark.ts checks it.
it('starts navigation to the place that the friend sends, without a tap', async () => {
  const { theoPhone, maraPhone } = await startSharingPhones();
  const [theoApp, maraApp] = renderApps(theoPhone, maraPhone);
  await openChat(theoApp, 'Mara');
  await theoApp.pressControl('Guide me');

  await openChat(maraApp, 'Theo');
  await maraApp.pressControl('Pick a place');
  await pickPlace(maraApp, 'Alder Lighthouse', 'Send as guide');

  expect(await theoApp.findByText('Mara is guiding you')).toBeOnTheScreen();
  expect(theoPhone.session.guidance.store.getState().trip.route.destination.name).toBe('Alder Lighthouse');
  expect(await maraApp.findByText('Navigation started')).toBeOnTheScreen();
});
