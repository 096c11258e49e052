import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { activeTripFormat, tripCheckpointFormat } from '../guidance';

test.each([activeTripFormat, tripCheckpointFormat])('version 1 of $name opens without data loss', (format) =>
  expectSampleToOpen(format),
);
