import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { commentOutboxFormat, feedCacheFormat, postDraftsFormat, reactionsFormat } from '../community';

test.each([commentOutboxFormat, feedCacheFormat, postDraftsFormat, reactionsFormat])(
  'version 1 of $name opens whole',
  (format) => expectSampleToOpen(format),
);
