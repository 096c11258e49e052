import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { setPlaces } from '@/domain/tracks/trackEdits';
import { decodePointChunks } from '@/domain/tracks/trackPoints';
import { TrackServer } from '@/lib/api/tracks';
import { createMediaRef } from '@/tests/support/media';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { editTrack, startPhonesWithTrack } from '@/tests/support/trackPhones';
import {
  createManualDraft,
  createPhoneTrack,
  createPlaces,
  createRecordedDraft,
  createServerTrack,
  waitForSyncedTrack,
} from '@/tests/support/tracks';
import { adminContext, createUser } from '@/tests/support/users';

function waitForTitles(phone, expectedTitles) {
  const getTitles = () => phone.session.tracks.listTracks().map(({ title }) => title);
  return waitUntil(() => expect(getTitles().sort()).toEqual(expectedTitles));
}

test('signing in on another phone downloads a track with its places and points', async () => {
  const user = await createUser('Theo');
  const phone = await startPhone(user);
  const draft = createRecordedDraft();
  const track = await waitForSyncedTrack(phone, await createPhoneTrack(phone, draft));

  const otherPhone = await startPhone(user);

  expect(await waitForSyncedTrack(otherPhone, track.id)).toEqual(track);
  expect(await otherPhone.session.trackSync.loadSegments(track)).toEqual(
    decodePointChunks(draft.pointChunks),
  );
});

test('a track at every limit is uploaded and updated', async () => {
  const phone = await startPhone(await createUser('Theo'));
  const media = [
    ...Array.from({ length: 9 }, () => createMediaRef()),
    createMediaRef({ kind: 'audio', waveform: '123' }),
  ];
  const text = '😀'.repeat(2000);
  const places = createPlaces(50).map((place) => ({ ...place, text, media }));
  const trackId = await createPhoneTrack(phone, createManualDraft({ places, media, intro: text }));
  await phone.session.trackSync.syncTrack(trackId);

  await editTrack(phone, trackId, { title: '😀'.repeat(60) });

  expect(await waitForSyncedTrack(phone, trackId)).toMatchObject({ revision: 2 });
});

test('reordered and removed places reach the other phone', async () => {
  const { phone, otherPhone, trackId } = await startPhonesWithTrack(2);

  await phone.session.tracks.editTrack(trackId, (content) =>
    setPlaces(content, [content.places[2], content.places[0]]),
  );

  await waitUntil(async () =>
    expect(await otherPhone.session.tracks.readTrack(trackId)).toMatchObject({
      places: [{ name: 'Stop 3' }, { name: 'Stop 1' }],
    }),
  );
});

test('an offline edit syncs on reconnection after a restart', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  await phone.setOnline(false);
  await editTrack(phone, trackId, { title: 'Edited offline' });

  const restartedPhone = await restartPhone(phone, { isOnline: false });
  await restartedPhone.setOnline(true);

  expect(await waitForSyncedTrack(restartedPhone, trackId)).toMatchObject({
    title: 'Edited offline',
    revision: 2,
  });
});

test('a conflicting edit is stored as a copy on both phones', async () => {
  const { phone, otherPhone, trackId } = await startPhonesWithTrack(2);
  await otherPhone.setOnline(false);
  await editTrack(otherPhone, trackId, { title: 'Second' });
  await editTrack(phone, trackId, { title: 'First' });
  await waitForSyncedTrack(phone, trackId);

  await otherPhone.setOnline(true);

  await waitForTitles(otherPhone, ['First', 'Second (copy)']);
  await waitForTitles(phone, ['First', 'Second (copy)']);
});

test('a deleted track is removed from a phone that was offline at the time', async () => {
  const { phone, otherPhone, trackId } = await startPhonesWithTrack(2);
  await otherPhone.setOnline(false);
  await phone.session.tracks.deleteTrack(trackId);
  await waitForTitles(phone, []);

  await otherPhone.setOnline(true);

  await waitForTitles(otherPhone, []);
});

test('a corrupt track file is restored from the server', async () => {
  const { user, phone, trackId } = await startPhonesWithTrack(1);
  await waitForSyncedTrack(phone, await createServerTrack(adminContext, user.id));
  await phone.services.fileStore.writeText(`users/${user.id}/tracks/${trackId}/track.json`, '{');

  const restartedPhone = await restartPhone(phone);

  expect(await waitForSyncedTrack(restartedPhone, trackId)).toMatchObject({ title: 'River loop' });
});

test('a listener that fails is attached again', async () => {
  const subscribeToChanges = jest.spyOn(TrackServer.prototype, 'subscribeToChanges');
  const { phone } = await startPhonesWithTrack(1);
  const [, observer] = subscribeToChanges.mock.lastCall;
  const unsubscribe = subscribeToChanges.mock.results.at(-1).value;
  subscribeToChanges.mockRestore();

  unsubscribe();
  observer.onError(new AppError('common/UNREACHABLE'));

  await waitUntil(() => expect(phone.session.trackSync.store.getState().error).toBeNull());
});
