import { readFields, storeComment, waitForFields } from '@/tests/support/community';
import { createPost, renderItem, waitForRemoval } from '@/tests/support/communityScreens';
import { createBlock } from '@/tests/support/friends';
import { startPhone } from '@/tests/support/phones';
import { adminContext, createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

let author;
let reader;
let phone;

async function sendComment(app, body) {
  await app.enterText('Add a comment', body);
  await app.pressControl('Send comment');
}

beforeEach(async () => {
  [author, reader] = await Promise.all([createUser('Jonas'), createUser('Theo')]);
  phone = await startPhone(reader);
});

test('a comment on a work is counted', async () => {
  const title = `Loop ${author.id}`;
  const trackId = await createWork(author, { title });
  const app = await renderItem(phone, { title }, 'Published tracks');
  await app.pressControl('0 comments');

  await sendComment(app, 'Well worth it.');

  await waitForFields(adminContext, `works/${trackId}`, { commentCount: 1 });
});

test('a comment shows as sending until the connection returns', async () => {
  const app = await renderItem(phone, await createPost(author));
  await phone.setOnline(false);
  await sendComment(app, 'Well worth it.');
  await app.findByText('Sending…');

  await phone.setOnline(true);

  await app.findByLabelText('Options for the comment by Theo');
  expect(app.getAllByText('Well worth it.')).toHaveLength(1);
});

test('a comment that cannot be stored returns to the field', async () => {
  const app = await renderItem(phone, await createPost(author));
  jest.spyOn(phone.services.fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await sendComment(app, 'Well worth it.');

  await app.findByText(/^Couldn’t save to this phone/);
  expect(app.getByLabelText('Add a comment')).toHaveDisplayValue('Well worth it.');
});

test('going back with an unsent comment requires confirmation', async () => {
  const app = await renderItem(phone, await createPost(author));
  await app.enterText('Add a comment', 'Well worth it.');
  await app.findByDisplayValue('Well worth it.');

  await app.pressControl('Back');

  expect(await app.findByText('Discard your comment?')).toBeOnTheScreen();
});

test('an author deletes their comment', async () => {
  const post = await createPost(author);
  const commentPath = await storeComment(adminContext, post.path, { authorId: reader.id });
  const app = await renderItem(phone, post);
  await app.pressControl('Options for the comment by Theo');

  await app.pressControl('Delete comment');
  await app.pressControl('Delete');

  await app.findByText('Comment deleted');
  expect(await readFields(adminContext, commentPath)).toBeUndefined();
});

test('the comments of a blocked user are excluded', async () => {
  const post = await createPost(reader);
  await storeComment(adminContext, post.path, { authorId: author.id, body: 'Too slow.' });
  const app = await renderItem(phone, post);
  await app.findByText('Too slow.');

  await createBlock(reader, author);

  await waitForRemoval(app, 'Too slow.');
});
