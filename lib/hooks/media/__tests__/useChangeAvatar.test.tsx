import { renderHook } from '@testing-library/react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { importMedia } from '@/lib/services/media/importMedia';
import { UploadQueue } from '@/lib/services/media/UploadQueue';
import { registerCleanup } from '@/tests/support/cleanup';
import { SAMPLE_FILES } from '@/tests/support/media';
import { createMediaContext } from '@/tests/support/mediaContext';

import { useCancelAvatarChange } from '../useChangeAvatar';

const mockSession = {};

jest.mock('@/contexts/RuntimeContext', () => ({ useUserSession: () => mockSession }));

test.each([
  ['keeps a completed upload, to which the profile may refer', true, 0],
  ['discards an unfinished upload', false, 1],
])('cancelling an avatar change %s', async (_description, isOnline, expectedDiscardCount) => {
  const context = createMediaContext();
  const uploads = new UploadQueue(context);
  Object.assign(mockSession, { context, services: { uploads } });
  context.deviceStatus.setState({ isOnline });
  await uploads.start();
  registerCleanup(() => uploads.stop());
  const image = await importMedia(context, SAMPLE_FILES.image);
  await Promise.allSettled([uploads.waitForUpload(image)]);
  const discardAttachment = jest.spyOn(uploads, 'discardAttachment');

  renderHook(useCancelAvatarChange).result.current(image);

  await waitUntil(() => expect(uploads.store.getState()).toEqual({}));
  expect(discardAttachment).toHaveBeenCalledTimes(expectedDiscardCount);
});
