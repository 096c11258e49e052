import { setLogLevel } from 'firebase/firestore';

import { writeLike } from '@/lib/api/likes';
import { storeLike, storePost, waitForFields } from '@/tests/support/community';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';

let user;
let phone;
let post;

function getReactions() {
  return phone.session.reactions.store.getState()[post.path];
}

beforeEach(async () => {
  user = await createUser('Theo');
  phone = await startPhone(user);
  post = await storePost(adminContext, user.id, { category: 'tips' });
});

test('a like is applied optimistically while offline', async () => {
  await phone.setOnline(false);

  void phone.session.reactions.toggleLike(post);

  expect(getReactions()).toMatchObject({ isLiked: true, likeCount: 1 });
});

test('a like from before an offline restart is delivered', async () => {
  await phone.setOnline(false);
  void phone.session.reactions.toggleLike(post);

  await restartPhone(phone);

  await waitForFields(adminContext, post.path, { likeCount: 1 });
});

test('a replayed like is stored once', async () => {
  await phone.session.reactions.toggleLike(post);

  await writeLike(phone.services.backend, user.id, post.path, true);

  expect(await adminContext.firestore.collection(`${post.path}/likes`).get()).toHaveProperty('size', 1);
});

test('a refused like is rolled back', async () => {
  // The SDK logs the denied write as a warning.
  setLogLevel('error');
  await adminContext.firestore.doc(post.path).update({ status: 'hidden' });

  await expect(phone.session.reactions.toggleLike(post)).rejects.toThrow('common/FORBIDDEN');

  expect(getReactions()).toMatchObject({ isLiked: false, likeCount: 0 });
});

test('two concurrent toggles result in no like', async () => {
  await Promise.all([phone.session.reactions.toggleLike(post), phone.session.reactions.toggleLike(post)]);

  expect(getReactions()).toMatchObject({ isLiked: false, isPending: false, likeCount: 0 });
});

test('a refresh with a stale counter does not undo a like', async () => {
  await phone.session.reactions.toggleLike(post);

  await phone.session.reactions.loadReactions([{ ...post, likeCount: 0 }]);

  expect(getReactions()).toMatchObject({ isLiked: true, likeCount: 1 });
});

test('a like from another phone is loaded', async () => {
  await storeLike(adminContext, post.path, user.id);

  await phone.session.reactions.loadReactions([post]);

  expect(getReactions().isLiked).toBe(true);
});
