import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { importSampleMedia } from '@/tests/support/media';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

let phone, oldImage, newImage;

async function pickImage() {
  const image = await importSampleMedia(phone, 'image');
  await phone.session.profileEditor.addCandidate(image);
  return image;
}

function saveImage(image) {
  return phone.session.profileEditor.saveProfile({ nickname: 'Theo', image });
}

async function saveImageWithTimeout(image, { isWriteApplied }) {
  const { ownProfile } = phone.session;
  const updateProfile = ownProfile.updateProfile.bind(ownProfile);
  jest.spyOn(ownProfile, 'updateProfile').mockImplementationOnce(async (changes) => {
    if (isWriteApplied) void updateProfile(changes);
    throw new AppError('common/UNREACHABLE');
  });
  await expect(saveImage(image)).rejects.toThrow('common/UNREACHABLE');
}

function expectStoredImages(images) {
  return waitUntil(async () =>
    expect(await phone.services.fileStore.listDirectory('media-store/image')).toEqual(
      images.map(({ id }) => `${id}.jpg`),
    ),
  );
}

beforeEach(async () => {
  phone = await startPhone(await createUser('Theo'));
  oldImage = await pickImage();
  await saveImage(oldImage);
  await phone.session.profileEditor.discardUnusedAvatars();
  await waitUntil(() => Boolean(phone.session.ownProfile.store.getState().profile?.avatarUrl));
  newImage = await pickImage();
});

test('a replaced avatar is deleted from the media store', async () => {
  await saveImage(newImage);

  await phone.session.profileEditor.discardUnusedAvatars();

  await expectStoredImages([newImage]);
});

test('a removed avatar is deleted from the media store', async () => {
  await saveImage(null);

  await phone.session.profileEditor.discardUnusedAvatars();

  await expectStoredImages([]);
});

test('the upload of a failed save is deleted', async () => {
  await saveImageWithTimeout(newImage, { isWriteApplied: false });

  await phone.session.profileEditor.discardUnusedAvatars();

  await expectStoredImages([oldImage]);
});

test('the upload of a failed save is deleted at the next launch after a kill', async () => {
  await saveImageWithTimeout(newImage, { isWriteApplied: false });

  phone = await restartPhone(phone);

  await expectStoredImages([oldImage]);
});

test('the upload is retained when its write is applied after the timeout', async () => {
  await saveImageWithTimeout(newImage, { isWriteApplied: true });

  await phone.session.profileEditor.discardUnusedAvatars();

  await expectStoredImages([newImage]);
});

test('no file is deleted if the server returns no profile', async () => {
  const { ownProfile, profileEditor } = phone.session;
  ownProfile.stop();
  await adminContext.firestore.doc(`users/${ownProfile.store.getState().profile.id}`).delete();

  await profileEditor.discardUnusedAvatars();

  expect(await phone.services.fileStore.readText(newImage.path)).not.toBeNull();
});

test('the file of an image that was picked but not saved is deleted', async () => {
  await phone.session.profileEditor.discardUnusedAvatars();

  expect(await phone.services.fileStore.readText(newImage.path)).toBeNull();
});

test('saving only a nickname leaves the avatar unchanged', async () => {
  await phone.session.profileEditor.saveProfile({ nickname: 'Théodore' });

  await waitUntil(() =>
    expect(phone.session.ownProfile.store.getState().profile).toMatchObject({
      nickname: 'Théodore',
      avatarUrl: expect.stringContaining(oldImage.id),
    }),
  );
});
