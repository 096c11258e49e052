import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import { getDistanceM } from '@/domain/geo/spherical';
import { createMediaRef } from '@/tests/support/media';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import {
  createManualDraft,
  createPlaces,
  createRecordedDraft,
  createServerTrack,
  TRACK_ORIGIN,
} from '@/tests/support/tracks';

import { deleteTrack } from '../deleteTrack';
import { deleteUserTracksData } from '../deleteUserData';
import { hideWork } from '../hideWork';
import { publishTrack } from '../publishTrack';
import { unpublishTrack } from '../unpublishTrack';

const OWNER = createCaller('owner');
const MEDIA_BASE_URL = 'https://media.example.com';
const PHOTO = createMediaRef({ url: `${MEDIA_BASE_URL}/owner/photo.jpg` });

let context;

beforeEach(() => {
  context = createIsolatedContext({
    objectStorage: { publicBaseUrl: MEDIA_BASE_URL, deleteObject: jest.fn() },
  });
});

async function createRequest(draft = createRecordedDraft()) {
  return { trackId: await createServerTrack(context, 'owner', draft), revision: 1, mediaUrls: [] };
}

async function createPublishedTrack(draft = createRecordedDraft()) {
  const request = await createRequest(draft);
  await publishTrack(context, OWNER, request);
  return request;
}

async function readDocument(path) {
  return (await context.firestore.doc(path).get()).data();
}

async function readWork({ trackId }) {
  const places = await context.firestore.collection(`works/${trackId}/places`).orderBy('order').get();
  return { work: await readDocument(`works/${trackId}`), places: places.docs.map((place) => place.data()) };
}

async function countDocuments(...collectionIds) {
  const snapshots = await Promise.all(collectionIds.map((id) => context.firestore.collectionGroup(id).get()));
  return snapshots.reduce((count, { size }) => count + size, 0);
}

test.each([publishTrack, unpublishTrack, deleteTrack])('%p refuses another user’s track', async (handler) => {
  const request = await createRequest();

  await expect(handler(context, createCaller('stranger'), request)).rejects.toThrow('common/FORBIDDEN');
});

test.each([publishTrack, deleteTrack])('%p refuses a revision that is not the latest', async (handler) => {
  const request = await createRequest();

  await expect(handler(context, OWNER, { ...request, revision: 2 })).rejects.toThrow(
    'tracks/REVISION_CONFLICT',
  );
});

test.each([publishTrack, unpublishTrack])('%p refuses a hidden track', async (handler) => {
  const request = await createPublishedTrack();
  await hideWork(context, request.trackId);

  await expect(handler(context, OWNER, request)).rejects.toThrow('tracks/WORK_HIDDEN');

  expect((await readWork(request)).work.status).toBe('hidden');
});

describe('publishTrack', () => {
  test('a track that starts at home reveals no line, place, name or cover of its ends', async () => {
    const draft = createRecordedDraft();
    draft.content.places[0].media = [PHOTO];

    const { work, places } = await readWork(await createPublishedTrack(draft));

    const distancesM = [...decodePolyline(work.polyline), ...places].map((point) =>
      getDistanceM(TRACK_ORIGIN, point),
    );
    expect(Math.round(Math.min(...distancesM))).toBeGreaterThanOrEqual(200);
    expect(Math.round(Math.max(...distancesM))).toBeLessThanOrEqual(1800);
    expect(JSON.stringify({ work, places })).not.toMatch(/Home|Office|photo\.jpg/);
  });

  test('the cover is the first visible photo', async () => {
    const draft = createRecordedDraft();
    draft.content.places[1].media = [createMediaRef({ kind: 'audio' }), PHOTO];

    const { work } = await readWork(await createPublishedTrack(draft));

    expect(work.coverUrl).toBe(PHOTO.url);
  });

  test('needs two places', async () => {
    const request = await createRequest(createManualDraft({ places: createPlaces(1) }));

    await expect(publishTrack(context, OWNER, request)).rejects.toThrow('tracks/TOO_FEW_PLACES');
  });

  test('refuses a line that leaves the globe', async () => {
    const polyline = encodePolyline([TRACK_ORIGIN, { lat: 95, lon: 0 }]);
    const request = await createRequest(createManualDraft({ polyline }));

    await expect(publishTrack(context, OWNER, request)).rejects.toThrow('common/INVALID_REQUEST');
  });

  test('an update preserves the counters and the date', async () => {
    const request = await createPublishedTrack();
    await context.firestore.doc(`works/${request.trackId}`).update({ likeCount: 3, commentCount: 2 });
    const expectedWork = await readWork(request);
    context.advanceClock(60_000);

    await publishTrack(context, OWNER, request);

    expect(await readWork(request)).toEqual(expectedWork);
  });

  test('an update drops a place that the owner removed', async () => {
    const request = await createPublishedTrack();
    await context.firestore.doc(`tracks/${request.trackId}/places/cafe`).delete();

    await publishTrack(context, OWNER, request);

    expect((await readWork(request)).places).toMatchObject([{ name: 'Start' }, { name: 'Finish' }]);
  });

  test('refuses a deleted track', async () => {
    const request = await createRequest();
    await deleteTrack(context, OWNER, request);

    await expect(publishTrack(context, OWNER, request)).rejects.toThrow('common/NOT_FOUND');
  });

  test('refuses a track that was hidden while it was unpublished', async () => {
    const request = await createPublishedTrack();
    await unpublishTrack(context, OWNER, request);
    await hideWork(context, request.trackId);

    await expect(publishTrack(context, OWNER, request)).rejects.toThrow('tracks/WORK_HIDDEN');
  });
});

test('unpublishTrack reverts a published track to a draft without a work', async () => {
  const request = await createPublishedTrack();

  await unpublishTrack(context, OWNER, request);

  expect(await readWork(request)).toEqual({ work: undefined, places: [] });
  expect(await readDocument(`tracks/${request.trackId}`)).toMatchObject({ status: 'draft' });
});

describe('deleteTrack', () => {
  test('deletes the work, places and points', async () => {
    await deleteTrack(context, OWNER, await createPublishedTrack());

    expect(await countDocuments('works', 'places', 'pointChunks')).toBe(0);
  });

  test('leaves a tombstone without content, also when it is retried', async () => {
    const request = await createRequest();

    await deleteTrack(context, OWNER, request);
    await deleteTrack(context, OWNER, request);

    expect(await readDocument(`tracks/${request.trackId}`)).toEqual({
      ownerId: 'owner',
      revision: 2,
      changeIds: [request.trackId],
      mediaUrls: [],
      deletedAt: expect.anything(),
      updatedAt: expect.anything(),
    });
  });

  test('deletes the media', async () => {
    await deleteTrack(context, OWNER, await createRequest(createManualDraft({ media: [PHOTO] })));

    expect(context.objectStorage.deleteObject.mock.calls).toEqual([['owner/photo.jpg']]);
  });

  test('deletes the media of a track that was never uploaded', async () => {
    await deleteTrack(context, OWNER, { trackId: 'local', revision: 0, mediaUrls: [PHOTO.url] });

    expect(context.objectStorage.deleteObject.mock.calls).toEqual([['owner/photo.jpg']]);
  });

  test('retains media that a copy of the track uses', async () => {
    const draft = createManualDraft({ media: [PHOTO] });
    await createRequest(draft);

    await deleteTrack(context, OWNER, await createRequest(draft));

    expect(context.objectStorage.deleteObject).not.toHaveBeenCalled();
  });
});

test('deleteUserTracksData deletes all of one user’s documents and no others', async () => {
  await createServerTrack(context, 'other');
  const expectedCount = await countDocuments('tracks', 'places');
  await createPublishedTrack();

  await deleteUserTracksData(context, 'owner');
  await deleteUserTracksData(context, 'owner');

  expect(await countDocuments('tracks', 'works', 'places', 'pointChunks')).toBe(expectedCount);
});
