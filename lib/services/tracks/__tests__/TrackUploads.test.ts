import { createStore } from 'zustand/vanilla';

import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { LocalTrackServices } from '@/dev/tracks/LocalTrackServices';
import { createMediaRef } from '@/tests/support/media';
import { createManualDraft } from '@/tests/support/tracks';

import { TrackUploads } from '../TrackUploads';

const UPLOADED_PHOTO = createMediaRef();
const LOCAL_PHOTO = {
  id: 'photo',
  kind: 'image',
  sizeBytes: 1,
  durationS: null,
  waveform: null,
  path: 'photo.jpg',
  contentType: 'image/jpeg',
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchApp(fileStore) {
  const { context, tracks } = new LocalTrackServices(fileStore);
  const store = createStore(() => ({}));
  const uploads = {
    store,
    getMediaRef: () => null,
    enqueueUpload: ({ id }) => store.setState({ [id]: { status: 'queued' } }),
    discardAttachment: jest.fn(() => store.setState({}, true)),
  };
  const trackUploads = new TrackUploads(context, { tracks, uploads });
  await trackUploads.start();
  return { fileStore, tracks, trackUploads, discardAttachment: uploads.discardAttachment };
}

async function launchAppWithPhoto(photo = UPLOADED_PHOTO) {
  const app = await launchApp(new MemoryFileStore());
  const draft = createManualDraft();
  draft.content.places[0].media = [photo];
  await app.tracks.createTrack('track', draft);
  return app;
}

function removeFirstPlace({ trackUploads }) {
  return trackUploads.removeContent('track', (content) => ({ ...content, places: content.places.slice(1) }));
}

function acknowledgeEdits({ tracks }, publication = {}) {
  return tracks.updateTrack('track', (track) => ({
    ...track,
    revision: 2,
    pendingChangeIds: [],
    ...publication,
  }));
}

describe('the uploaded file of a removed place', () => {
  test('is deleted once the edit has synced and Undo has expired', async () => {
    const app = await launchAppWithPhoto();
    await removeFirstPlace(app);
    await acknowledgeEdits(app);

    await jest.runAllTimersAsync();

    expect(app.discardAttachment.mock.calls).toEqual([[UPLOADED_PHOTO]]);
  });

  test('is deleted at the next launch after a kill', async () => {
    const app = await launchAppWithPhoto();
    await removeFirstPlace(app);
    await acknowledgeEdits(app);

    const relaunchedApp = await launchApp(app.fileStore);
    await jest.advanceTimersByTimeAsync(0);

    expect(relaunchedApp.discardAttachment.mock.calls).toEqual([[UPLOADED_PHOTO]]);
  });

  test('is retained while Undo is offered', async () => {
    const app = await launchAppWithPhoto();
    await removeFirstPlace(app);
    await acknowledgeEdits(app);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.discardAttachment).not.toHaveBeenCalled();
  });

  test('is retained after Undo', async () => {
    const app = await launchAppWithPhoto();
    const previousTrack = await removeFirstPlace(app);
    await app.tracks.editTrack('track', () => previousTrack);
    await acknowledgeEdits(app);

    await jest.runAllTimersAsync();

    expect(app.discardAttachment).not.toHaveBeenCalled();
  });

  test('is retained until the edit has synced', async () => {
    const app = await launchAppWithPhoto();
    await removeFirstPlace(app);

    await jest.runAllTimersAsync();

    expect(app.discardAttachment).not.toHaveBeenCalled();
  });

  test.each([
    ['retained while the work shows it', 1, 0],
    ['deleted once the work is updated', 2, 1],
  ])('is %s', async (_description, publishedRevision, expectedCallCount) => {
    const app = await launchAppWithPhoto();
    await removeFirstPlace(app);
    await acknowledgeEdits(app, { status: 'published', publishedRevision });

    await jest.runAllTimersAsync();

    expect(app.discardAttachment).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test.each([
  ['removed place', removeFirstPlace],
  ['deleted track', ({ tracks }) => tracks.deleteTrack('track')],
])('the pending upload of a %s is discarded without a sync', async (_description, removePhoto) => {
  const app = await launchAppWithPhoto(LOCAL_PHOTO);

  await removePhoto(app);
  await jest.runAllTimersAsync();

  expect(app.discardAttachment.mock.calls).toEqual([[LOCAL_PHOTO]]);
});
