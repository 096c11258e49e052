import { readFileSync } from 'node:fs';
import { dirname } from 'node:path/posix';

import { deleteDoc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { expectAllowedOnlyFor, getReferenceAs, listDocumentsAs, seedDocuments } from '@/tests/support/rules';

import { ACCESS_MATRIX, PARENT_DOCUMENTS } from './accessMatrix';
import { ROLE_DOCUMENTS } from './documents';

test('the matrix has a row for each collection that the rules match', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g);

  const collectionIds = ACCESS_MATRIX.map(({ path }) => path.split('/').at(-2));

  expect(collectionIds).toEqual(expect.arrayContaining(Array.from(matches, ([, id]) => id)));
});

describe.each(ACCESS_MATRIX)('$path', ({ path, fields, changes = fields, filter, roles }) => {
  const allowedRoles = { get: [], list: [], create: [], update: [], delete: [], ...roles };
  const otherDocuments = { ...ROLE_DOCUMENTS, ...PARENT_DOCUMENTS };
  delete otherDocuments[path];

  test(`create is allowed only for [${allowedRoles.create}]`, async () => {
    await seedDocuments(otherDocuments);

    await expectAllowedOnlyFor(allowedRoles.create, (role) => setDoc(getReferenceAs(role, path), fields));
  });

  describe('once it exists', () => {
    const filters = filter ? [filter] : [];

    beforeEach(() => seedDocuments({ ...otherDocuments, [path]: fields }));

    test(`get is allowed only for [${allowedRoles.get}]`, () =>
      expectAllowedOnlyFor(allowedRoles.get, (role) => getDoc(getReferenceAs(role, path))));

    test(`list is allowed only for [${allowedRoles.list}]`, () =>
      expectAllowedOnlyFor(allowedRoles.list, (role) => listDocumentsAs(role, dirname(path), ...filters)));

    test(`update is allowed only for [${allowedRoles.update}]`, () =>
      expectAllowedOnlyFor(allowedRoles.update, (role) => updateDoc(getReferenceAs(role, path), changes)));

    test(`delete is allowed only for [${allowedRoles.delete}]`, () =>
      expectAllowedOnlyFor(allowedRoles.delete, (role) => deleteDoc(getReferenceAs(role, path))));

    if (filter) {
      test('list without the filter is denied', () =>
        expectAllowedOnlyFor([], (role) => listDocumentsAs(role, dirname(path))));
    }
  });
});
