import { expectSampleToOpen } from '@/tests/support/storedFiles';

import {
  pointChunkFormat,
  recordingFormat,
  removedTrackMediaFormat,
  trackFormat,
  trackSyncCursorFormat,
} from '../tracks';

test.each([trackFormat, pointChunkFormat, trackSyncCursorFormat, removedTrackMediaFormat, recordingFormat])(
  'version 1 of $name loads without data loss',
  (format) => expectSampleToOpen(format),
);
