import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc, updateDoc } from 'firebase/firestore';

import { REPORT_REASONS } from '@/domain/community/report';
import { expectAllowedOnlyFor, getReferenceAs, listDocumentsAs, seedDocuments } from '@/tests/support/rules';

import { createReport } from './documents';

const REPORT = createReport('posts/post');

function sendReport({ path, fields }, overrides = {}) {
  return setDoc(getReferenceAs('owner', path), { ...fields, ...overrides });
}

describe('a report', () => {
  test.each(['posts/post', 'works/work', 'posts/post/comments/comment', 'works/work/comments/comment'])(
    'is allowed for %s',
    (targetPath) => assertSucceeds(sendReport(createReport(targetPath))),
  );

  test.each(REPORT_REASONS)('is allowed with the reason %s', (reason) =>
    assertSucceeds(sendReport(REPORT, { reason })),
  );

  test.each([
    ['the path of a private document', { targetPath: 'tracks/post' }],
    ['the path of another target', { targetPath: 'posts/other' }],
    ['an unknown reason', { reason: 'dull' }],
    ['a state', { state: 'hidden' }],
    ['a time from the client', { createdAt: new Date(0) }],
    ['its own copy of the content', { content: { body: 'Forged' } }],
  ])('is denied with %s', (_description, overrides) => assertFails(sendReport(REPORT, overrides)));

  test('is denied with an oversize target id', () =>
    assertFails(sendReport(createReport(`posts/${'p'.repeat(257)}`))));

  test('is denied under a second id for the same target', () =>
    assertFails(sendReport({ ...REPORT, path: `${REPORT.path}_2` })));

  test('is allowed for each of two comments with the same id', async () => {
    await sendReport(createReport('posts/first/comments/comment'));

    await assertSucceeds(sendReport(createReport('posts/second/comments/comment')));
  });

  test('cannot be resolved by a client', async () => {
    await sendReport(REPORT);

    await expectAllowedOnlyFor([], (role) => updateDoc(getReferenceAs(role, REPORT.path), { state: 'kept' }));
  });
});

test.each(['revokedModerators', 'accountDeletions'])(
  'a moderator in %s cannot list the reports',
  async (collectionName) => {
    await seedDocuments({ [`${collectionName}/moderator`]: {} });

    await assertFails(listDocumentsAs('moderator', 'reports'));
  },
);

test('a former moderator cannot list the reports', () =>
  assertFails(listDocumentsAs('formerModerator', 'reports')));
