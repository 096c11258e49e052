import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { publicationFormat, publishingClaimFormat } from '../positions';

test.each([publishingClaimFormat, publicationFormat])('version 1 of $name opens whole', (format) =>
  expectSampleToOpen(format),
);
