import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createOpenReport, REPORT_REASONS } from '@/domain/community/report';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

function createReport(targetPath, overrides = {}, userId = 'reporter') {
  const { id, ...report } = {
    ...createOpenReport('reporter', { targetPath, reason: 'spam' }),
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return setDoc(doc(getFirestoreAs(userId), 'reports', id), report);
}

function getReportAs(userId) {
  return doc(getFirestoreAs(userId, { moderator: userId === 'moderator' }), 'reports/post_reported_reporter');
}

beforeEach(() =>
  seedDocuments({ 'reports/post_reported_reporter': { reporterId: 'reporter', state: 'kept' } }),
);

test.each(['posts/post', 'works/work', 'posts/post/comments/comment', 'works/work/comments/comment'])(
  'a user reports %s',
  (targetPath) => assertSucceeds(createReport(targetPath)),
);

test.each(REPORT_REASONS)('%s is a reason', (reason) =>
  assertSucceeds(createReport('posts/post', { reason })),
);

test.each([
  ['a second id for the same target', { id: 'post_post_reporter_2' }],
  ['the path of a private document', { targetPath: 'tracks/post' }],
  ['the path of another target', { targetPath: 'posts/other' }],
  ['an unknown reason', { reason: 'dull' }],
  ['a state', { state: 'hidden' }],
  ['a forged time', { createdAt: new Date(0) }],
  ['its own copy of the content', { content: { body: 'Forged' } }],
])('a report cannot have %s', (_description, overrides) =>
  assertFails(createReport('posts/post', overrides)),
);

test('a report cannot have an oversize target id', () =>
  assertFails(createReport(`posts/${'p'.repeat(257)}`)));

test.each(['stranger', null])('the user %s cannot report as another', (userId) =>
  assertFails(createReport('posts/post', {}, userId)),
);

test('a user cannot report an item twice', () => assertFails(createReport('posts/reported')));

test('a moderator lists the reports', () => assertSucceeds(getDocs(getReportAs('moderator').parent)));

describe.each(['reporter', 'stranger', null])('the user %s', (userId) => {
  test('cannot read a report', () => assertFails(getDoc(getReportAs(userId))));

  test('cannot list the reports', () => assertFails(getDocs(getReportAs(userId).parent)));
});

describe.each(['reporter', 'moderator'])('the %s', (userId) => {
  test('cannot change the state of a report', () =>
    assertFails(updateDoc(getReportAs(userId), { state: 'open' })));

  test('cannot delete a report', () => assertFails(deleteDoc(getReportAs(userId))));
});
