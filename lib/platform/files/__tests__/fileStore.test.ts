import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';

import { expoFileStore } from '../expoFileStore';

// The adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ['expoFileStore', expoFileStore],
  ['MemoryFileStore', new MemoryFileStore()],
])('%s', (_name, fileStore) => {
  afterEach(() => fileStore.deleteDirectory('user'));

  test('reads an absent file as null', async () => {
    await expect(fileStore.readText('user/absent')).resolves.toBeNull();
  });

  test('a write replaces the content', async () => {
    await fileStore.writeText('user/nested/file', 'long content');

    await fileStore.writeText('user/nested/file', 'short');

    await expect(fileStore.readText('user/nested/file')).resolves.toBe('short');
  });

  test('appends create the file and extend it', async () => {
    await fileStore.appendText('user/file', 'first,');
    await fileStore.appendText('user/file', 'second');

    await expect(fileStore.readText('user/file')).resolves.toBe('first,second');
  });

  test('a move overwrites its target', async () => {
    await fileStore.writeText('user/source', 'new');
    await fileStore.writeText('user/target', 'old');

    await fileStore.moveFile('user/source', 'user/target');

    await expect(fileStore.readText('user/target')).resolves.toBe('new');
  });

  test('deleting an absent file does nothing', async () => {
    await expect(fileStore.deleteFile('user/absent')).resolves.toBeUndefined();
  });

  test('lists the direct children of a directory', async () => {
    await fileStore.writeText('user/file', '');
    await fileStore.writeText('user/nested/file', '');

    expect((await fileStore.listDirectory('user')).sort()).toEqual(['file', 'nested']);
  });
});
