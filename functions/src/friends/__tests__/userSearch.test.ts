import { formatPublicId } from '@/domain/users/publicId';
import { createBlock } from '@/tests/support/friends';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import { DocumentReference } from 'firebase-admin/firestore';

import { MAX_SEARCH_RESULT_COUNT, searchUsers, updateSearchIndex } from '../userSearch';

const INES = { id: 'ines', publicId: '48K27QPM', nickname: 'Inês', avatarUrl: null };

let context;

beforeEach(async () => {
  context = createIsolatedContext();
  await saveProfile(INES);
});

async function saveProfile({ id, ...fields }) {
  await context.firestore
    .doc(`users/${id}`)
    .set({ publicId: id, avatarUrl: null, authSubject: id, ...fields });
  await updateSearchIndex(context, id);
}

async function findUsers(query, callerId = 'theo') {
  return (await searchUsers(context, createCaller(callerId), { query })).users;
}

test('a nickname finds only the public fields of a profile', async () => {
  expect(await findUsers('INES')).toEqual([INES]);
});

test('a public ID finds its user as the app displays it', async () => {
  expect(await findUsers(formatPublicId(INES.publicId).toLowerCase())).toEqual([INES]);
});

test('a user who matches by both ID and nickname is listed once', async () => {
  await saveProfile({ ...INES, nickname: INES.publicId });

  expect(await findUsers(INES.publicId)).toHaveLength(1);
});

test('a changed nickname replaces the old one', async () => {
  await saveProfile({ ...INES, nickname: 'Duarte' });

  expect([await findUsers('ines'), await findUsers('duarte')]).toMatchObject([[], [{ id: INES.id }]]);
});

test('a slow index update does not overwrite a newer nickname', async () => {
  const setDocument = jest.spyOn(DocumentReference.prototype, 'set');
  setDocument.mockImplementation(async function (fields) {
    setDocument.mockRestore();
    await saveProfile({ ...INES, nickname: 'Duarte' });
    return this.set(fields);
  });

  await updateSearchIndex(context, INES.id);

  expect(await findUsers('duarte')).toHaveLength(1);
});

test('an exact match comes first among more matches than are returned', async () => {
  await Promise.all(
    Array.from({ length: MAX_SEARCH_RESULT_COUNT }, (_, index) =>
      saveProfile({ id: `a${index}`, nickname: `Ines ${index}` }),
    ),
  );

  expect((await findUsers('ines'))[0]).toEqual(INES);
});

test.each(['', 'i', '../users', '.*'])('the query "%s" has no results', async (query) => {
  expect(await findUsers(query)).toEqual([]);
});

test('a user who has not completed Profile setup is not found by ID', async () => {
  await saveProfile({ ...INES, nickname: '' });

  expect(await findUsers(INES.publicId)).toEqual([]);
});

test('the caller is not among the results', async () => {
  expect(await findUsers('ines', INES.id)).toEqual([]);
});

test.each(['ines', INES.publicId])('a blocked user does not find the blocker with "%s"', async (query) => {
  await createBlock(INES, { id: 'theo' }, context);

  expect(await findUsers(query)).toEqual([]);
});
