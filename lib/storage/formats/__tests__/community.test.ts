import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { feedCacheFormat, postDraftsFormat, reactionsFormat } from '../community';

test.each([feedCacheFormat, postDraftsFormat, reactionsFormat])('version 1 of $name opens whole', (format) =>
  expectSampleToOpen(format),
);
