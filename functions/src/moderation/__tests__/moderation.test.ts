import { readFields, storeComment, storePost, storeReport } from '@/tests/support/community';
import { createMediaRef } from '@/tests/support/media';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import { createUser } from '@/tests/support/users';
import { createWork } from '@/tests/support/works';

import { attachReportedContent, MAX_COPIED_MEDIA_COUNT } from '../attachReportedContent';
import { setModeratorRole } from '../moderatorRole';
import { resolveReports } from '../resolveReports';

let context;
let moderator;
let post;

const TARGET_BUILDERS = {
  post: async () => post.path,
  comment: () => storeComment(context, post.path, { authorId: 'author' }),
  track: async () => `works/${await createWork({ id: 'author' }, {}, context)}`,
};

/** Returns the path of the report. */
async function reportTarget(targetPath, reporterId = 'reporter') {
  const reportId = await storeReport(context, targetPath, reporterId);
  await attachReportedContent(context, reportId);
  return `reports/${reportId}`;
}

function resolveTarget(targetPath, state) {
  return resolveReports(context, createCaller(moderator.id), { targetPath, state });
}

beforeEach(async () => {
  context = createIsolatedContext();
  moderator = await createUser('Lena', context);
  await setModeratorRole(context, moderator.id, true);
  post = await storePost(context, 'author');
});

test.each([
  ['post', 'Leave before eight.'],
  ['comment', 'Well worth it.'],
  ['track', 'Stop 2'],
])('a report about a %s receives a copy of it', async (targetType, expectedText) => {
  const reportPath = await reportTarget(await TARGET_BUILDERS[targetType]());

  expect((await readFields(context, reportPath)).content).toMatchObject({
    authorId: 'author',
    body: expect.stringContaining(expectedText),
  });
});

test('a repeated trigger preserves the copy from before an edit', async () => {
  const reportPath = await reportTarget(post.path);
  await context.firestore.doc(post.path).update({ title: 'Edited' });

  await attachReportedContent(context, context.firestore.doc(reportPath).id);

  expect(await readFields(context, reportPath)).toHaveProperty('content.title', post.title);
});

test('a post with malformed media is copied without it', async () => {
  await context.firestore.doc(post.path).update({ media: [{ kind: 'image' }] });

  const reportPath = await reportTarget(post.path);

  expect((await readFields(context, reportPath)).content).toMatchObject({ title: post.title, media: [] });
});

test('the copy of a work holds a bounded number of files', async () => {
  const workPath = await TARGET_BUILDERS.track();
  const media = Array.from({ length: MAX_COPIED_MEDIA_COUNT + 1 }, () => createMediaRef());
  await context.firestore.doc(workPath).update({ media });

  const reportPath = await reportTarget(workPath);

  expect((await readFields(context, reportPath)).content.media).toHaveLength(MAX_COPIED_MEDIA_COUNT);
});

test('a report about an absent item is discarded', async () => {
  expect(await readFields(context, await reportTarget('posts/absent'))).toBeUndefined();
});

test.each(['post', 'comment', 'track'])('Hide hides a %s', async (targetType) => {
  const targetPath = await TARGET_BUILDERS[targetType]();

  await resolveTarget(targetPath, 'hidden');

  expect(await readFields(context, targetPath)).toHaveProperty('status', 'hidden');
});

test('Keep leaves the item visible', async () => {
  await resolveTarget(post.path, 'kept');

  expect(await readFields(context, post.path)).toHaveProperty('status', 'visible');
});

test.each(['hidden', 'kept'])('a decision sets the reports of that item alone to %s', async (state) => {
  const reportPaths = [
    await reportTarget(post.path, 'first'),
    await reportTarget(post.path, 'second'),
    await reportTarget(await TARGET_BUILDERS.comment()),
  ];

  await resolveTarget(post.path, state);

  const reports = await Promise.all(reportPaths.map((path) => readFields(context, path)));
  expect(reports.map((report) => report.state)).toEqual([state, state, 'open']);
});

test('Hide closes the report of an item that its author has deleted', async () => {
  const reportPath = await reportTarget(post.path);
  await context.firestore.doc(post.path).delete();

  await resolveTarget(post.path, 'hidden');

  expect(await readFields(context, reportPath)).toHaveProperty('state', 'hidden');
});

test('a revoked moderator cannot resolve reports', async () => {
  await setModeratorRole(context, moderator.id, false);

  await expect(resolveTarget(post.path, 'hidden')).rejects.toThrow('common/FORBIDDEN');
});
