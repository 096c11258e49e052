import { createOpenReport, type ReportReason } from '@/domain/community/report';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { setModeratorRole } from '@/functions/src/moderation/moderatorRole';
import type { ServerContext } from '@/functions/src/serverContext';

import { createPostFields } from './postFields';
import { SAMPLE_POSTS, SAMPLE_WORK_REACTIONS, type SamplePost, type SampleReactions } from './samplePosts';
import { getSeedImage, getSeedVideo } from './seedMedia';
import { getSeedTrackId } from './seedTracks';
import type { SeedUsers } from './testLogins';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;

/** The triggers update the counters. */
async function seedReactions(
  { firestore, getNowMs }: ServerContext,
  users: SeedUsers,
  itemPath: string,
  { likedBy, comments = [] }: SampleReactions,
): Promise<void> {
  const batch = firestore.batch();
  for (const userId of likedBy.map((name) => users[name].id)) {
    batch.set(firestore.doc(`${itemPath}/likes/${userId}`), { userId, itemPath });
  }
  comments.forEach(([name, body], index) => {
    const createdAt = new Date(getNowMs() - (comments.length - index) * COMMENT_INTERVAL_MS);
    const comment = { authorId: users[name].id, body, status: 'visible', createdAt };
    batch.set(firestore.doc(`${itemPath}/comments/${firestore.doc(itemPath).id}-${index}`), comment);
  });
  await batch.commit();
}

async function seedPost(context: ServerContext, users: SeedUsers, sample: SamplePost): Promise<void> {
  const { key, category, title, body, media = [], trackKey } = sample;
  const authorId = users[sample.author].id;
  const itemPath = `posts/${authorId}-${key}`;
  const post = createPostFields(authorId, {
    category,
    title,
    body,
    media: media === 'video' ? [getSeedVideo()] : media.map(getSeedImage),
    trackId: trackKey === undefined ? null : getSeedTrackId(authorId, trackKey),
    likeCount: sample.likedBy.length,
    commentCount: sample.comments?.length ?? 0,
    createdAt: new Date(context.getNowMs() - sample.ageHours * HOUR_MS),
  });
  await context.firestore.doc(itemPath).set(post);
  await seedReactions(context, users, itemPath, sample);
}

/** Writes what the app writes. The trigger attaches the copy of the post. */
async function seedReport(
  { firestore, getNowMs }: ServerContext,
  reporterId: string,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  const { id, ...report } = createOpenReport(reporterId, { targetPath: `posts/${postId}`, reason });
  await firestore.doc(`reports/${id}`).set({ ...report, createdAt: new Date(getNowMs()) }, { merge: true });
}

/** Seeds content that every user sees, so it runs once, after the works. Lena becomes the moderator. */
export async function seedCommunity(context: ServerContext, users: SeedUsers): Promise<void> {
  await setModeratorRole(context, users.lena.id, true);
  await Promise.all(SAMPLE_POSTS.map((sample) => seedPost(context, users, sample)));
  for (const { author, trackKey, ...reactions } of SAMPLE_WORK_REACTIONS) {
    await seedReactions(context, users, `works/${getSeedTrackId(users[author].id, trackKey)}`, reactions);
  }
  for (const reporter of [users.kenji, users.ines]) {
    await seedReport(context, reporter.id, `${users.noor.id}-advert`, 'spam');
  }
}
