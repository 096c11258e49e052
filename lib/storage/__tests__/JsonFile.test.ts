import { z } from 'zod';

import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { FaultyFileStore } from '@/tests/support/FaultyFileStore';

import { JsonFile } from '../JsonFile';
import { PersistedState } from '../PersistedState';

const FORMAT = { name: 'notes', version: 1, schema: z.array(z.string()) };

function openFile(fileStore, reportError = jest.fn()) {
  return new JsonFile({ fileStore, errorReporter: { reportError } }, 'notes.json', FORMAT);
}

function readAfterRestart(fileStore) {
  return openFile(new MemoryFileStore(fileStore.files)).readValue();
}

test('an absent file reads as null', async () => {
  await expect(openFile(new MemoryFileStore()).readValue()).resolves.toBeNull();
});

test('the last of several concurrent writes wins', async () => {
  const fileStore = new MemoryFileStore();
  const file = openFile(fileStore);

  await Promise.all([file.writeValue(['first']), file.writeValue(['second'])]);

  await expect(readAfterRestart(fileStore)).resolves.toEqual(['second']);
});

test.each([
  ['the write of the temporary file', 0, ['old']],
  ['the move over the target', 1, ['new']],
])('a kill during %s leaves a complete value', async (_step, operationCount, expected) => {
  const fileStore = new FaultyFileStore();
  await openFile(fileStore).writeValue(['old']);
  fileStore.scheduleKill(operationCount);

  await expect(openFile(fileStore).writeValue(['new'])).rejects.toThrow();

  await expect(readAfterRestart(fileStore)).resolves.toEqual(expected);
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['data of the wrong type', '{"version":1,"data":[7]}'],
  ['an unknown version', '{"version":2,"data":[]}'],
])('a file with %s', (_description, text) => {
  test('is set aside unchanged', async () => {
    const files = new Map([['notes.json', text]]);

    await openFile(new MemoryFileStore(files)).readValue();

    expect([...files]).toEqual([[expect.stringMatching(/^notes\.json\.corrupt-/), text]]);
  });

  test('is reported', async () => {
    const reportError = jest.fn();

    await openFile(new MemoryFileStore(new Map([['notes.json', text]])), reportError).readValue();

    expect(reportError).toHaveBeenCalledTimes(1);
  });
});

describe('PersistedState', () => {
  test('applies concurrent updates in order', async () => {
    const state = new PersistedState(openFile(new MemoryFileStore()), []);

    await Promise.all(['a', 'b'].map((note) => state.updateValue((notes) => [...notes, note])));

    expect(state.store.getState()).toEqual(['a', 'b']);
  });

  test('keeps its value when the disk is full', async () => {
    const fileStore = new FaultyFileStore();
    const state = new PersistedState(openFile(fileStore), ['old']);
    fileStore.isDiskFull = true;

    await expect(state.updateValue(() => ['new'])).rejects.toMatchObject({ code: 'common/STORAGE_FAILED' });

    expect(state.store.getState()).toEqual(['old']);
  });
});
