import { readFileSync } from 'node:fs';

import { getUserKeyPrefix } from '@/domain/media/mediaUrl';
import { storePost } from '@/tests/support/community';
import { fillAccount } from '@/tests/support/filledAccount';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import { storeImage } from '@/tests/support/storedMedia';
import { createUser } from '@/tests/support/users';

import { deleteAccount, FINAL_PASS_DELAY_MS, finishAccountDeletions } from '../deleteAccount';

let context, theo;

beforeEach(() => {
  context = createIsolatedContext();
});

/** Reads every document below `parent`, including those whose parent document was deleted. */
async function readAllDocuments(parent = context.firestore) {
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const subtrees = await Promise.all(
    references.map(async (reference) => [await reference.get(), ...(await readAllDocuments(reference))]),
  );
  return subtrees.flat().filter(({ exists }) => exists);
}

/** Returns the path of each document whose path or fields contain the user's id or nickname. */
async function findReferencingPaths({ id, nickname }) {
  // The seed appends "-<user id>" to the ids of its groups, where the app uses random ids.
  const pattern = new RegExp(`(?<!-)${id}|${nickname}`);
  return (await readAllDocuments())
    .filter((document) => pattern.test(JSON.stringify([document.ref.path, document.data()])))
    .map(({ ref }) => ref.path);
}

async function findUserData(user) {
  return {
    documentPaths: await findReferencingPaths(user),
    mediaKeys: await context.objectStorage.listKeys(getUserKeyPrefix(user.id)),
    accountIds: (await context.auth.getUsers([{ uid: user.id }])).users.map(({ uid }) => uid),
  };
}

function deleteOwnAccount(user) {
  return deleteAccount(context, createCaller(user.id), { userId: user.id });
}

function runFinalPass() {
  context.advanceClock(FINAL_PASS_DELAY_MS);
  return finishAccountDeletions(context);
}

/** The record of the deletion, which no client can read, remains until the final pass. */
async function expectOnlyDeletionRecord(user) {
  expect(await findUserData(user)).toEqual({
    documentPaths: [`accountDeletions/${user.id}`],
    mediaKeys: [],
    accountIds: [],
  });
}

describe('an account with data in every area', () => {
  let mara;

  beforeEach(async () => {
    ({ theo, mara } = await fillAccount(context));
  });

  test('is referenced in every collection that the security rules match', async () => {
    const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g);

    const collectionIds = (await findReferencingPaths(theo)).map((path) => path.split('/').at(-2));

    expect(collectionIds).toEqual(expect.arrayContaining(['users', ...Array.from(matches, ([, id]) => id)]));
  });

  test('leaves nothing in the database, the media store or Auth when it is deleted', async () => {
    await deleteOwnAccount(theo);

    await expectOnlyDeletionRecord(theo);
  });

  test('does not delete the content of a friend when it is deleted', async () => {
    await deleteOwnAccount(theo);

    const { documentPaths, mediaKeys } = await findUserData(mara);
    const collectionIds = documentPaths.map((path) => path.split('/').at(-2));
    expect(collectionIds).toEqual(
      expect.arrayContaining(['users', 'friendships', 'chats', 'messages', 'posts', 'works']),
    );
    expect(mediaKeys).toHaveLength(1);
  });
});

describe('an account with a post', () => {
  beforeEach(async () => {
    theo = await createUser('Theo', context);
    await storePost(context, theo.id, { media: [await storeImage(context, theo.id)] });
  });

  async function interruptDeletion() {
    jest.spyOn(context.objectStorage, 'listKeys').mockRejectedValueOnce(new Error('Connection reset'));
    await expect(deleteOwnAccount(theo)).rejects.toThrow('Connection reset');
  }

  test('cannot be deleted by another user', () =>
    expect(deleteAccount(context, createCaller('mara'), { userId: theo.id })).rejects.toMatchObject({
      code: 'common/FORBIDDEN',
    }));

  test('is deleted by a retry after an interruption', async () => {
    await interruptDeletion();

    await deleteOwnAccount(theo);

    await expectOnlyDeletionRecord(theo);
  });

  test('is deleted by the scheduled pass if the user does not retry', async () => {
    await interruptDeletion();

    await runFinalPass();

    await expectOnlyDeletionRecord(theo);
  });

  test('has writes that follow its deletion removed by the scheduled pass', async () => {
    await deleteOwnAccount(theo);
    await storePost(context, theo.id, { media: [await storeImage(context, theo.id)] });

    await runFinalPass();

    expect(await findUserData(theo)).toEqual({ documentPaths: [], mediaKeys: [], accountIds: [] });
  });
});
