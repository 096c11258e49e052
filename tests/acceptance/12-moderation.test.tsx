import { setModeratorRole } from '@/functions/src/moderation/moderatorRole';
import { readFields, storePost } from '@/tests/support/community';
import { openFeed, refreshFeed, waitForRemoval } from '@/tests/support/communityScreens';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';
import { adminContext, createUser } from '@/tests/support/users';

test('a reported post that the moderator hides disappears from the feed, and its state is hidden', async () => {
  const [author, reporter, moderator] = await Promise.all(
    ['Noor', 'Theo', 'Lena'].map((name) => createUser(name)),
  );
  await setModeratorRole(adminContext, moderator.id, true);
  const post = await storePost(adminContext, author.id, { category: 'food' });
  const [reporterApp, moderatorApp] = renderApps(await startPhone(reporter), await startPhone(moderator));
  await openFeed(reporterApp, 'Sights and food');
  await reporterApp.pressControl(post.title);
  await reporterApp.findByRole('heading', { name: post.title });
  await reporterApp.pressControl('More options');
  await reporterApp.pressControl('Report');
  await reporterApp.pressControl('Spam or advertising');
  await reporterApp.pressControl('Back');
  await reporterApp.findByRole('button', { name: post.title });

  await moderatorApp.pressControl('Me', 'tab');
  await moderatorApp.pressControl(/^Moderation queue/);
  await moderatorApp.pressControl(`Hide: ${post.title}`);
  await moderatorApp.pressControl('Hide for everyone');
  await moderatorApp.findByText('Hidden from the community');
  refreshFeed(reporterApp);

  await waitForRemoval(reporterApp, post.title);
  expect(await readFields(adminContext, post.path)).toHaveProperty('status', 'hidden');
  expect(await readFields(adminContext, `reports/post_${post.id}_${reporter.id}`)).toHaveProperty(
    'state',
    'hidden',
  );
});
