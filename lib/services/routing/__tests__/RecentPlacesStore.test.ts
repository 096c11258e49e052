import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { UserStorage } from '@/lib/storage/UserStorage';

import { RecentPlacesStore } from '../RecentPlacesStore';

async function openStore(fileStore = new MemoryFileStore()) {
  const storage = new UserStorage({ fileStore, errorReporter: { reportError: jest.fn() } }, 'mara');
  const recentPlaces = new RecentPlacesStore({ storage });
  await recentPlaces.start();
  return recentPlaces;
}

async function addPlaces(recentPlaces, names) {
  for (const name of names) {
    await recentPlaces.addPlace({ id: name, name, lat: 48, lon: 11, subtitle: '', category: 'other' });
  }
}

function getNames(recentPlaces) {
  return recentPlaces.store.getState().map(({ name }) => name);
}

test('a place that is chosen again moves to the front', async () => {
  const recentPlaces = await openStore();

  await addPlaces(recentPlaces, ['Mill', 'Pier', 'Mill']);

  expect(getNames(recentPlaces)).toEqual(['Mill', 'Pier']);
});

test('only the 12 newest places are retained', async () => {
  const recentPlaces = await openStore();

  await addPlaces(recentPlaces, [...'ABCDEFGHIJKLM']);

  expect(getNames(recentPlaces)).toEqual([...'MLKJIHGFEDCB']);
});

test('places persist across a restart', async () => {
  const fileStore = new MemoryFileStore();
  await addPlaces(await openStore(fileStore), ['Mill']);

  expect(getNames(await openStore(fileStore))).toEqual(['Mill']);
});
