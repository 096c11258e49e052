import { expectSampleToOpen } from '@/tests/support/storedFiles';

import { recentPlacesFormat } from '../routing';

test('version 1 of recentPlaces opens without data loss', () => expectSampleToOpen(recentPlacesFormat));
