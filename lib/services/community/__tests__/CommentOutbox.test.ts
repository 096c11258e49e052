import { setLogLevel } from 'firebase/firestore';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { storePost } from '@/tests/support/community';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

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

function waitForUnsentCount(expectedCount) {
  return waitUntil(() => expect(phone.session.commentOutbox.countUnsentItems()).toBe(expectedCount));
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
  void phone.session.commentOutbox.sendComment(post.path, 'First');
  void phone.session.commentOutbox.sendComment(post.path, 'Second');
  await waitForUnsentCount(2);

  phone = await restartPhone(phone);

  await waitForUnsentCount(0);
  expect(await readCommentBodies()).toEqual(['First', 'Second']);
});

test('a comment whose acknowledgement was lost counts as delivered', async () => {
  await phone.setOnline(false);
  const delivery = phone.session.commentOutbox.sendComment(post.path, 'First');
  await waitForUnsentCount(1);
  const [{ id, body, createdAt }] = phone.session.commentOutbox.store.getState();
  const storedComment = { authorId: user.id, body, status: 'visible', createdAt };
  await adminContext.firestore.doc(`${post.path}/comments/${id}`).set(storedComment);

  await phone.setOnline(true);

  await expect(delivery).resolves.toBeUndefined();
});

test('a refused comment is rejected and leaves the outbox', async () => {
  await adminContext.firestore.doc(post.path).update({ status: 'hidden' });

  const delivery = phone.session.commentOutbox.sendComment(post.path, 'First');

  await expect(delivery).rejects.toThrow('community/COMMENTS_CLOSED');
  expect(phone.session.commentOutbox.countUnsentItems()).toBe(0);
});
