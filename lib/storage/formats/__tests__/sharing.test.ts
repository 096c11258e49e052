import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { guideAnswersFormat, ownSharesFormat } from '../sharing';

it.each([ownSharesFormat, guideAnswersFormat])('opens the version 1 sample of $name', (format) =>
  expectSampleToOpen(format),
);
