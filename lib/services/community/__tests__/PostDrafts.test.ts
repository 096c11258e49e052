import { waitUntil } from '@/dev/simulated/waitUntil';
import { createEditDraft, createEmptyDraft } from '@/domain/community/post';
import { savePost } from '@/lib/api/posts';
import { readFields } from '@/tests/support/community';
import { importSampleMedia } from '@/tests/support/media';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('@/lib/api/posts', () => {
  const posts = jest.requireActual('@/lib/api/posts');
  return { ...posts, savePost: jest.fn(posts.savePost) };
});

const FIELDS = { category: 'tips', title: 'The quiet way up', body: 'Leave before eight.', trackId: null };

let phone;
let drafts;
let draft;
let image;

function readPost() {
  return readFields(adminContext, `posts/${draft.id}`);
}

/** Publishes the draft, and returns a draft that edits the post. */
async function openEditDraft() {
  await drafts.publishDraft(draft, FIELDS);
  return createEditDraft({ ...(await readPost()), id: draft.id });
}

/** Publishes the draft over a connection that fails at the save, which reaches the server if `isStored`. */
async function failPublication({ isStored }) {
  savePost.mockImplementationOnce(async (...parameters) => {
    if (isStored) await savePost(...parameters);
    throw new Error('Connection lost');
  });
  await expect(drafts.publishDraft(draft, FIELDS)).rejects.toThrow('Connection lost');
}

function waitForCleanup() {
  return waitUntil(() => expect(drafts.store.getState().detachedMedia).toEqual([]));
}

function listStoredImages() {
  return phone.services.fileStore.listDirectory('media-store/image');
}

beforeEach(async () => {
  phone = await startPhone(await createUser('Jonas'));
  drafts = phone.session.postDrafts;
  draft = createEmptyDraft(crypto.randomUUID(), 'cars');
  image = await importSampleMedia(phone, 'image');
  await drafts.saveFields(draft, FIELDS);
});

test('a draft survives a failed upload and a restart', async () => {
  phone.uploadFaults.setState({ shouldFail: true });
  await drafts.addAttachments(draft, [image]);
  await expect(drafts.publishDraft(draft, FIELDS)).rejects.toThrow('community/UPLOADS_FAILED');

  const restartedPhone = await restartPhone(phone);

  expect(restartedPhone.session.postDrafts.store.getState().drafts).toEqual([
    { ...draft, fields: FIELDS, attachments: [image] },
  ]);
});

describe('a draft with an image', () => {
  beforeEach(() => drafts.addAttachments(draft, [image]));

  test('is published with the URL of the image', async () => {
    await drafts.publishDraft(draft, FIELDS);

    expect(await readPost()).toMatchObject({ ...FIELDS, media: [{ id: image.id, url: expect.any(String) }] });
  });

  test('is deleted once it is published', async () => {
    await drafts.publishDraft(draft, FIELDS);

    expect(drafts.countUnsentItems()).toBe(0);
  });

  test('is rejected immediately while offline', async () => {
    await phone.setOnline(false);

    await expect(drafts.publishDraft(draft, FIELDS)).rejects.toThrow('common/UNREACHABLE');
  });

  test('updates the same post when it is published again after a lost acknowledgement', async () => {
    await drafts.publishDraft(draft, FIELDS);

    await drafts.publishDraft(draft, { ...FIELDS, title: 'Second attempt' });

    expect(await readPost()).toHaveProperty('title', 'Second attempt');
  });

  test('deletes its upload when it is discarded', async () => {
    await phone.session.uploads.waitForUpload(image);

    await drafts.discardDraft(draft);

    await waitUntil(async () => expect(await listStoredImages()).toEqual([]));
  });

  test('deletes its upload when it is discarded offline after a failed save', async () => {
    await failPublication({ isStored: false });
    await phone.setOnline(false);
    await drafts.discardDraft(draft);

    phone = await restartPhone(phone);

    await waitUntil(async () => expect(await listStoredImages()).toEqual([]));
  });

  test('deletes an upload that is removed between a failed save and the next', async () => {
    await failPublication({ isStored: false });
    await drafts.removeAttachment(draft, drafts.findDraft(draft.id).attachments[0]);

    await drafts.publishDraft(draft, FIELDS);

    await waitUntil(async () => expect(await listStoredImages()).toEqual([]));
  });

  test('retains its upload when it is discarded after a save whose acknowledgement was lost', async () => {
    await failPublication({ isStored: true });

    await drafts.discardDraft(draft);

    await waitForCleanup();
    expect(await listStoredImages()).toHaveLength(1);
  });

  test('is not resumed by a second composer while it is being published', async () => {
    const publication = drafts.publishDraft(draft, FIELDS);

    expect(drafts.findNewDraft()).toBeUndefined();
    await publication;
  });

  test('retains its published image when an edit that removed it is discarded', async () => {
    const editDraft = await openEditDraft();
    await drafts.removeAttachment(editDraft, editDraft.attachments[0]);

    await drafts.discardDraft(editDraft);

    await waitForCleanup();
    expect(await listStoredImages()).toHaveLength(1);
  });

  test('deletes its published image when an edit that removed it is saved', async () => {
    const editDraft = await openEditDraft();
    await drafts.removeAttachment(editDraft, editDraft.attachments[0]);

    await drafts.publishDraft(editDraft, FIELDS);

    await waitUntil(async () => expect(await listStoredImages()).toEqual([]));
  });

  test('cannot change its post after a moderator hid it', async () => {
    const editDraft = await openEditDraft();
    await adminContext.firestore.doc(`posts/${draft.id}`).update({ status: 'hidden' });

    await expect(drafts.publishDraft(editDraft, FIELDS)).rejects.toThrow('community/POST_HIDDEN');
  });
});
