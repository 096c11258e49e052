import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { avatarCandidatesFormat, ownProfileFormat, profileCacheFormat, settingsFormat } from '../account';

test.each([settingsFormat, ownProfileFormat, avatarCandidatesFormat, profileCacheFormat])(
  'version 1 of $name loads without data loss',
  (format) => expectSampleToOpen(format),
);
