import { createStore } from 'zustand/vanilla';

import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { AppError } from '@/domain/errors';
import { fetchUserProfile } from '@/lib/api/users';
import { UserStorage } from '@/lib/storage/UserStorage';

import { ProfileCache } from '../ProfileCache';

jest.mock('@/lib/api/users', () => ({ fetchUserProfile: jest.fn() }));

const MARA = { id: 'mara', publicId: '48K27QPM', nickname: 'Mara', avatarUrl: null };

let cache, deviceStatus;

beforeEach(async () => {
  jest.useFakeTimers();
  fetchUserProfile
    .mockReset()
    .mockRejectedValueOnce(new AppError('common/UNREACHABLE'))
    .mockResolvedValue(MARA);
  deviceStatus = createStore(() => ({ isOnline: true }));
  const services = { fileStore: new MemoryFileStore(), errorReporter: { reportError: jest.fn() } };
  cache = new ProfileCache(
    { ...services, deviceStatus, userId: 'theo', storage: new UserStorage(services, 'theo') },
    { ownProfile: { store: createStore(() => ({ profile: null })) } },
  );
  await cache.start();
  await cache.getProfile(MARA.id);
});

afterEach(() => jest.useRealTimers());

test('a failed request is retried after a delay', async () => {
  await jest.runAllTimersAsync();

  expect(cache.store.getState()).toEqual({ mara: MARA });
});

test('a failed request is retried on reconnection', async () => {
  deviceStatus.setState({ isOnline: false });

  deviceStatus.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(cache.store.getState()).toEqual({ mara: MARA });
});

test('a failed request is not retried after stop', async () => {
  cache.stop();

  await jest.runAllTimersAsync();

  expect(fetchUserProfile).toHaveBeenCalledTimes(1);
});
