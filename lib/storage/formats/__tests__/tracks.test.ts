import { expectSampleToOpen } from '@/tests/support/storedFiles';

import {
  pointChunkFormat,
  recordingFormat,
  removedTrackMediaFormat,
  trackFormat,
  trackSyncCursorFormat,
} from '../tracks';

test.each([trackFormat, pointChunkFormat, trackSyncCursorFormat, removedTrackMediaFormat, recordingFormat])(
  'version 1 of $name opens whole',
  (format) => expectSampleToOpen(format),
);
