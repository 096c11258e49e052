import { expectSampleToOpen } from '@/tests/support/storedFiles';

import * as formats from '../chats';

test.each(Object.values(formats))('version 1 of $name opens whole', (format) => expectSampleToOpen(format));
