import { readFileSync } from 'node:fs';

import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { type FileFormat, JsonFile } from '@/lib/storage/JsonFile';

/** Asserts that the committed version 1 sample of `format` opens with all of its data. */
export async function expectSampleToOpen(format: FileFormat<unknown>) {
  const text = readFileSync(`tests/fixtures/storage/v1/${format.name}.json`, 'utf8');
  const fileStore = new MemoryFileStore(new Map([['sample.json', text]]));
  const file = new JsonFile({ fileStore, errorReporter: { reportError: jest.fn() } }, 'sample.json', format);

  const data = JSON.parse(JSON.stringify(await file.readValue()));

  expect({ data }).toMatchObject({ data: JSON.parse(text).data });
}
