import { darkColors } from '@/constants/colors';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { openMeTab } from '@/tests/support/profileScreens';

let phone, app;

beforeEach(async () => {
  ({ phone, app } = await openMeTab());
});

test('the units apply immediately', async () => {
  await app.pressControl('Units, Kilometres');
  await app.pressControl('Miles', 'radio');

  expect(await app.findByLabelText('Travelled, 0 ft')).toBeOnTheScreen();
});

test('the appearance applies immediately', async () => {
  await app.pressControl('Appearance, Match phone');
  await app.pressControl('Dark', 'radio');

  await app.findByRole('button', { name: 'Appearance, Dark' });
  expect(app.getByText('Theo')).toHaveStyle({ color: darkColors.onSurface });
});

test.each([
  ['Voice guidance', 'isVoiceEnabled'],
  ['Read messages aloud', 'isReadAloudEnabled'],
])('the switch %p changes %s', async (name, key) => {
  await app.pressControl(name, 'switch');

  await waitUntil(() => expect(phone.session.settings.store.getState()[key]).toBe(false));
});

test('choosing a default mode stores it', async () => {
  await app.pressControl('Default mode, Drive');
  await app.pressControl('Moto', 'radio');

  await waitUntil(() => expect(phone.session.settings.store.getState().defaultMode).toBe('moto'));
});

test('Battery use shows the battery notice again', async () => {
  await app.pressControl('Battery use');

  expect(await app.findByText('Navigation uses more battery')).toBeOnTheScreen();
});
