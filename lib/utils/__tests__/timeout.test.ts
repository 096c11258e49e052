import { awaitWithTimeout } from '../timeout';

test('returns the value of a promise that resolves in time', async () => {
  await expect(awaitWithTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
});

test('rejects as unreachable when the promise stays pending', async () => {
  await expect(awaitWithTimeout(new Promise(() => {}), 1)).rejects.toMatchObject({
    code: 'common/UNREACHABLE',
  });
});
