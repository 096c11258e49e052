import { getSeedImage } from '@/dev/seed/seedMedia';
import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser, SEED_USERS, type SeedUser } from '@/dev/seed/testLogins';
import { deleteUserCommunityData } from '@/functions/src/community/deleteUserData';
import { test as baseTest } from '@/tests/browser/fixtures';
import { storeComment, storePost } from '@/tests/support/community';

import { LONG_NICKNAME, LONG_TITLE } from './longText';

export const LONG_COMMENT = 'Is the top still gravel after the storm? 山頂の道はもう通れますか。';

interface StoredItem {
  id: string;
  path: string;
}

interface CommunityFixtures {
  /** A user named `LONG_NICKNAME`. */
  author: SeedUser;
  /** A post and a work by `author`, each with `LONG_TITLE` and one comment. Both are deleted after the test. */
  post: StoredItem;
  work: StoredItem;
}

export const test = baseTest.extend<CommunityFixtures>({
  async author({ adminContext }, provide) {
    const author = defineSeedUser(LONG_NICKNAME, crypto.randomUUID());
    await seedUser(adminContext, author);
    await provide(author);
  },

  async post({ adminContext, author }, provide) {
    const post = await storePost(adminContext, author.id, {
      category: 'food',
      title: LONG_TITLE,
      body: 'We reached the top at sunrise and the bakery at seven. 朝焼けの峠は最高でした。',
      media: [getSeedImage('forest-ridges'), getSeedImage('berry-tart')],
      likeCount: 12_345,
      editedAt: new Date(),
    });
    await storeComment(adminContext, post.path, { authorId: author.id, body: LONG_COMMENT });
    await provide(post);
    await deleteUserCommunityData(adminContext, author.id);
  },

  async work({ adminContext, author }, provide) {
    const { firestore } = adminContext;
    const source = await firestore.doc(`works/${getSeedTrackId(SEED_USERS.mara.id, 'slow-morning')}`).get();
    const work = await firestore
      .collection('works')
      .add({ ...source.data(), ownerId: author.id, title: LONG_TITLE, likeCount: 12_345, commentCount: 1 });
    for (const place of (await source.ref.collection('places').get()).docs) {
      await work.collection('places').add(place.data());
    }
    await storeComment(adminContext, work.path, { authorId: author.id, body: LONG_COMMENT });
    await provide(work);
    await firestore.recursiveDelete(work);
  },
});
