import { AppError } from '@/domain/errors';
import { fetchPostMediaUrls } from '@/lib/api/posts';
import { postDraftsFormat } from '@/lib/storage/formats/community';
import { createMediaContext } from '@/tests/support/mediaContext';

import { DetachedMediaCleanup } from '../DetachedMediaCleanup';

jest.mock('@/lib/api/posts', () => ({ fetchPostMediaUrls: jest.fn() }));

const IMAGE_URL = 'file:///media-store/image/photo.jpg';

async function startWithUnreachableServer() {
  fetchPostMediaUrls.mockRejectedValueOnce(new AppError('common/UNREACHABLE')).mockResolvedValue([]);
  const context = createMediaContext();
  const state = context.storage.openState(postDraftsFormat, {
    drafts: [],
    detachedMedia: [{ postId: 'post', url: IMAGE_URL }],
  });
  const discardUrl = jest.fn();
  const cleanup = new DetachedMediaCleanup(context, state, { discardUrl });
  cleanup.start();
  await jest.advanceTimersByTimeAsync(0);
  return { cleanup, discardUrl };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no media is deleted while the post cannot be read', async () => {
  const { discardUrl } = await startWithUnreachableServer();

  expect(discardUrl).not.toHaveBeenCalled();
});

test('a failed read is retried without a change of connectivity', async () => {
  const { discardUrl } = await startWithUnreachableServer();

  await jest.runOnlyPendingTimersAsync();

  expect(discardUrl.mock.calls).toEqual([[IMAGE_URL]]);
});

test('stopping cancels the retry', async () => {
  const { cleanup } = await startWithUnreachableServer();

  cleanup.stop();

  expect(jest.getTimerCount()).toBe(0);
});
