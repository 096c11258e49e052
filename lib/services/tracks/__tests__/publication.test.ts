import { waitUntil } from '@/dev/simulated/waitUntil';
import { removeAttachment } from '@/domain/tracks/attachments';
import { hideWork } from '@/functions/src/tracks/hideWork';
import { fetchWork } from '@/lib/api/works';
import { importSampleMedia } from '@/tests/support/media';
import { restartPhone } from '@/tests/support/phones';
import { editTrack, startPhonesWithTrack } from '@/tests/support/trackPhones';
import { waitForSyncedTrack } from '@/tests/support/tracks';
import { adminContext } from '@/tests/support/users';

import { publishWork } from '../publication';

function publishTrack(phone, trackId) {
  return publishWork(phone.services.backend, phone.session, trackId);
}

async function attachPhoto(phone, trackId) {
  const photo = await importSampleMedia(phone, 'image');
  await editTrack(phone, trackId, { media: [photo] });
  return photo;
}

test('publishing waits for an upload', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  phone.uploadFaults.setState({ delayMs: 200 });
  const photo = await attachPhoto(phone, trackId);

  await publishTrack(phone, trackId);

  expect((await fetchWork(phone.services.backend, trackId)).coverUrl).toContain(photo.id);
});

test('publishing is aborted by a failed upload', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  phone.uploadFaults.setState({ shouldFail: true });
  await attachPhoto(phone, trackId);

  await expect(publishTrack(phone, trackId)).rejects.toThrow('tracks/UPLOADS_FAILED');

  expect(await fetchWork(phone.services.backend, trackId)).toBeNull();
});

test('publishing is refused immediately while offline', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  await phone.setOnline(false);

  await expect(publishTrack(phone, trackId)).rejects.toThrow('common/UNREACHABLE');
});

test('a moderator’s decision reaches the owner’s phone', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  await publishTrack(phone, trackId);

  await hideWork(adminContext, trackId);

  await waitUntil(async () => expect((await phone.session.tracks.readTrack(trackId)).status).toBe('hidden'));
});

test('the file of a removed photo is deleted from the media store once the work is updated', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  const photo = await attachPhoto(phone, trackId);
  await publishTrack(phone, trackId);
  await phone.session.trackUploads.removeContent(trackId, (content) => removeAttachment(content, photo.id));
  const restartedPhone = await restartPhone(phone);
  const removeFile = jest.spyOn(restartedPhone.services.mediaStore, 'remove');

  await publishTrack(restartedPhone, trackId);

  await waitUntil(() => expect(removeFile).toHaveBeenCalledWith(expect.stringContaining(photo.id)));
});

test('an uploaded attachment is released from the upload queue', async () => {
  const { phone, trackId } = await startPhonesWithTrack(1);
  await attachPhoto(phone, trackId);

  await waitForSyncedTrack(phone, trackId);

  await waitUntil(() => expect(phone.session.uploads.store.getState()).toEqual({}));
});
