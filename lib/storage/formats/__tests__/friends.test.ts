import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { relationshipsFormat } from '../friends';

test('version 1 of relationships opens whole', () => expectSampleToOpen(relationshipsFormat));
