import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { ownProfileFormat, profileCacheFormat, settingsFormat } from '../account';

test.each([settingsFormat, ownProfileFormat, profileCacheFormat])(
  'version 1 of $name opens whole',
  (format) => expectSampleToOpen(format),
);
