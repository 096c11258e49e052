import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';

jest.mock('@/navigation/RootNavigator', () => ({
  RootNavigator() {
    throw new Error('render failed');
  },
}));

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

test('a render error offers a restart', async () => {
  const restartApp = jest.fn();
  const [app] = renderApps(await startPhone(null, { restartApp }));

  await app.pressControl('Restart');

  expect(restartApp).toHaveBeenCalledTimes(1);
});

test('a render error is reported', async () => {
  const phone = await startPhone(null);

  await renderApps(phone)[0].findByText('Flockway hit a problem');

  expect(phone.reportedErrors).toEqual([new Error('render failed')]);
});
