import { createPost, renderFeed, renderItem } from '@/tests/support/communityScreens';
import { startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

let author;
let phone;

async function openComposer(title) {
  const app = await renderFeed(phone);
  await app.pressControl('New post');
  await app.enterText('Title', title);
  return app;
}

async function attachVideo(app) {
  await app.pressControl('Add media');
  await app.pressControl('Choose a video');
  await app.findByLabelText('Remove video');
}

async function openPostEditor() {
  const app = await renderItem(phone, await createPost(author));
  await app.pressControl('More options');
  await app.pressControl('Edit post');
  return app;
}

beforeEach(async () => {
  author = await createUser('Theo');
  phone = await startPhone(author);
});

test('a post with a video is published into the selected tab', async () => {
  const app = await openComposer(author.id);
  await app.pressControl('Moto touring', 'radio');
  await attachVideo(app);

  await app.pressControl('Publish post');

  expect(await app.findByRole('button', { name: author.id })).toBeOnTheScreen();
  expect(app.getByRole('tab', { name: 'Moto touring' })).toBeSelected();
});

test('an upload that fails after the composer has closed is reported', async () => {
  phone.uploadFaults.setState({ delayMs: 600_000 });
  const app = await openComposer(author.id);
  await attachVideo(app);
  await app.pressControl('Publish post');
  await app.findByRole('button', { name: 'Publish post', busy: true });
  await app.pressControl('Back');
  await app.findByRole('heading', { name: 'Community' });

  phone.uploadFaults.setState({ delayMs: 0, shouldFail: true });

  expect(await app.findByText(/^A photo or video didn’t upload/)).toBeOnTheScreen();
});

test('the composer reopens with the draft', async () => {
  const app = await openComposer('The quiet way up');
  await app.pressControl('Back');

  await app.pressControl('New post');

  expect(await app.findByLabelText('Title')).toHaveDisplayValue('The quiet way up');
});

test('an overlong title shows the limit', async () => {
  const app = await openComposer('t'.repeat(61));

  expect(await app.findByText('Use at most 60 characters. This has 61.')).toBeOnTheScreen();
});

test('a blank title is refused beside its field', async () => {
  const app = await openComposer(' ');

  await app.pressControl('Publish post');

  expect(await app.findByText('Give your post a title.')).toBeOnTheScreen();
});

test('a saved edit shows on the post', async () => {
  const app = await openPostEditor();
  await app.enterText('Title', 'A better title');

  await app.pressControl('Save changes');

  expect(await app.findByRole('heading', { name: 'A better title' })).toBeOnTheScreen();
});

test('an unchanged post cannot be saved, which would mark it as edited', async () => {
  const app = await openPostEditor();

  expect(await app.findByRole('button', { name: 'Save changes' })).toBeDisabled();
});
