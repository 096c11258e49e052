import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { uploadsFormat } from '../media';

test('version 1 of uploads opens whole', () => expectSampleToOpen(uploadsFormat));
