import { setLogLevel } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { createComment } from '@/lib/api/comments';
import { storePost } from '@/tests/support/community';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

jest.mock('@/lib/api/comments', () => ({
  createComment: jest.fn(jest.requireActual('@/lib/api/comments').createComment),
}));

let user;
let phone;
let post;

async function readCommentBodies() {
  const comments = await adminContext.firestore
    .collection(`${post.path}/comments`)
    .orderBy('createdAt')
    .get();
  return comments.docs.map((comment) => comment.get('body'));
}

function waitForOutbox(expectedComments) {
  return waitUntil(() =>
    expect(phone.session.commentOutbox.store.getState()).toMatchObject(expectedComments),
  );
}

// The SDK logs each denied write as a warning.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  user = await createUser('Theo');
  phone = await startPhone(user);
  post = await storePost(adminContext, user.id, { category: 'tips' });
});

test('comments from before an offline restart arrive once each, in order', async () => {
  await phone.setOnline(false);
  await phone.session.commentOutbox.enqueueComment(post.path, 'First');
  await phone.session.commentOutbox.enqueueComment(post.path, 'Second');

  phone = await restartPhone(phone);

  await waitForOutbox([]);
  expect(await readCommentBodies()).toEqual(['First', 'Second']);
});

test('a comment whose acknowledgement was lost counts as delivered', async () => {
  await phone.setOnline(false);
  await phone.session.commentOutbox.enqueueComment(post.path, 'First');
  const [{ id, body, createdAt }] = phone.session.commentOutbox.store.getState();
  const storedComment = { authorId: user.id, body, status: 'visible', createdAt };
  await adminContext.firestore.doc(`${post.path}/comments/${id}`).set(storedComment);

  await phone.setOnline(true);

  await waitForOutbox([]);
});

test('a comment is written again if the server became unreachable during its delivery', async () => {
  createComment.mockRejectedValueOnce(new AppError('common/UNREACHABLE'));

  await phone.session.commentOutbox.enqueueComment(post.path, 'First');

  await waitForOutbox([]);
  expect(await readCommentBodies()).toEqual(['First']);
});

test('a refused comment survives a restart', async () => {
  await adminContext.firestore.doc(post.path).update({ status: 'hidden' });
  await phone.session.commentOutbox.enqueueComment(post.path, 'First');
  await waitForOutbox([{ isRefused: true }]);

  phone = await restartPhone(phone);

  expect(phone.session.commentOutbox.store.getState()).toMatchObject([{ body: 'First', isRefused: true }]);
});
