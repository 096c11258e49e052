import { waitUntil } from '@/dev/simulated/waitUntil';
import { registerCleanup } from '@/tests/support/cleanup';
import { SAMPLE_FILES } from '@/tests/support/media';
import { createMediaContext } from '@/tests/support/mediaContext';

import { importMedia } from '../importMedia';
import { UploadQueue } from '../UploadQueue';

let context;
let queue;
let media;

async function startQueue() {
  queue?.stop();
  queue = new UploadQueue(context);
  await queue.start();
}

function waitForState(expectedState) {
  return waitUntil(() => expect(queue.store.getState()[media.id]).toMatchObject(expectedState));
}

function waitForObjectCount(expectedCount) {
  return waitUntil(async () =>
    expect(await context.fileStore.listDirectory('media-store/image')).toHaveLength(expectedCount),
  );
}

async function failUpload() {
  context.uploadFaults.setState({ shouldFail: true });
  await queue.enqueueUpload(media);
  await waitForState({ status: 'retry' });
  context.uploadFaults.setState({ shouldFail: false });
}

beforeEach(async () => {
  context = createMediaContext();
  media = await importMedia(context, SAMPLE_FILES.image);
  await startQueue();
  registerCleanup(() => queue.stop());
});

test('an upload yields a MediaRef with the id of the local file', async () => {
  await expect(queue.waitForUpload(media)).resolves.toMatchObject({
    id: media.id,
    url: `file:///media-store/image/${media.id}.jpg`,
  });
});

test('a slow upload reports its progress', async () => {
  const progressValues = [];
  queue.store.subscribe((states) => progressValues.push(states[media.id].progress));
  context.uploadFaults.setState({ delayMs: 200 });

  await queue.waitForUpload(media);

  expect(progressValues).toContain(0.5);
});

test('a failed upload succeeds on Retry', async () => {
  await failUpload();

  queue.retryUpload(media.id);

  await waitForState({ status: 'uploaded' });
});

test('a failed upload is retried when the connection returns', async () => {
  await failUpload();
  context.deviceStatus.setState({ isOnline: false });

  context.deviceStatus.setState({ isOnline: true });

  await waitForState({ status: 'uploaded' });
});

test('a failed upload is retried after a restart', async () => {
  await failUpload();

  await startQueue();

  await waitForState({ status: 'uploaded' });
});

test('an upload that is queued offline counts as unsent', async () => {
  context.deviceStatus.setState({ isOnline: false });

  await queue.enqueueUpload(media);

  expect(queue.countUnsentItems()).toBe(1);
});

test('waitForUpload rejects when the phone goes offline', async () => {
  context.uploadFaults.setState({ delayMs: 60_000 });
  const result = queue.waitForUpload(media);
  await waitForState({ status: 'uploading' });

  context.deviceStatus.setState({ isOnline: false });

  await expect(result).rejects.toThrow('common/UNREACHABLE');
});

test('earlier videos do not block a voice note', async () => {
  const { upload } = context.mediaStore;
  context.mediaStore.upload = (file, kind, options) =>
    kind === 'video' ? new Promise(() => {}) : upload(file, kind, options);
  for (let index = 0; index < 5; index += 1) {
    await queue.enqueueUpload(await importMedia(context, SAMPLE_FILES.video));
  }
  const voiceNote = await importMedia(context, SAMPLE_FILES.audio);

  await expect(queue.waitForUpload(voiceNote)).resolves.toHaveProperty('id', voiceNote.id);
});

test('enqueueing twice uploads once', async () => {
  const upload = jest.spyOn(context.mediaStore, 'upload');

  await Promise.all([queue.waitForUpload(media), queue.waitForUpload(media)]);

  expect(upload).toHaveBeenCalledTimes(1);
});

test('releasing an upload deletes its local file', async () => {
  await queue.waitForUpload(media);

  await queue.releaseUpload(media.id);

  await expect(context.fileStore.readText(media.path)).resolves.toBeNull();
});

test('releasing an unfinished upload retains its local file', async () => {
  await failUpload();

  await queue.releaseUpload(media.id);

  await expect(context.fileStore.readText(media.path)).resolves.toBe(SAMPLE_FILES.image.uri);
});

test('discarding aborts a running transfer', async () => {
  const upload = jest.spyOn(context.mediaStore, 'upload');
  context.uploadFaults.setState({ delayMs: 60_000 });
  await queue.enqueueUpload(media);

  await queue.discardAttachment(media);

  expect(upload.mock.calls[0][2].signal.aborted).toBe(true);
});

test('media that is discarded offline is deleted from the store after a restart', async () => {
  const mediaRef = await queue.waitForUpload(media);
  context.deviceStatus.setState({ isOnline: false });
  await queue.discardAttachment(mediaRef);
  await startQueue();
  await waitForObjectCount(1);

  context.deviceStatus.setState({ isOnline: true });

  await waitForObjectCount(0);
});

test('media whose upload lost its acknowledgement is deleted from the store when it is discarded', async () => {
  await failUpload();
  await context.mediaStore.upload(media, media.kind, {});
  await waitForObjectCount(1);

  await queue.discardAttachment(media);

  await waitForObjectCount(0);
});
