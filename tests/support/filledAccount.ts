import { seedPrivateData } from '@/dev/seed/seedBackend';
import { defineSeedUsers, type SeedUsers } from '@/dev/seed/testLogins';
import { createLivePosition, createLiveRoute } from '@/dev/team/liveDocuments';
import { getDirectChatId } from '@/domain/chats/chat';
import { blockUser } from '@/functions/src/friends/endFriendship';
import { updateSearchIndex } from '@/functions/src/friends/userSearch';
import { attachReportedContent } from '@/functions/src/moderation/attachReportedContent';
import { registerPushToken } from '@/functions/src/push/pushTokens';
import { createRadarGroup } from '@/functions/src/radar/groupInvites';
import { scanRadar } from '@/functions/src/radar/radarSessions';
import type { ServerContext } from '@/functions/src/serverContext';
import { joinTeam } from '@/functions/src/team/joinTeam';
import { startTeam } from '@/functions/src/team/startTeam';

import { createGroup } from './chats';
import { storeComment, storeLike, storePost, storeReport } from './community';
import { createRoutePlan } from './routes';
import { createCaller } from './serverContext';
import { storeImage } from './storedMedia';
import { createWork } from './works';

async function addRelationships(context: ServerContext, { theo, lena, noor, kenji }: SeedUsers) {
  for (const { id } of [theo, noor]) {
    await updateSearchIndex(context, id);
    await scanRadar(context, createCaller(id), { sessionId: 'session', position: { lat: 48, lon: 11 } });
  }
  for (const [inviter, invitee] of [
    [theo, noor],
    [noor, theo],
  ]) {
    const group = { chatId: crypto.randomUUID(), name: 'Ferry queue', inviteeIds: [invitee.id] };
    await createRadarGroup(context, createCaller(inviter.id), group);
  }
  await blockUser(context, createCaller(theo.id), { userId: lena.id });
  await blockUser(context, createCaller(kenji.id), { userId: theo.id });
  await registerPushToken(context, createCaller(theo.id), { platform: 'ios', token: 'phone' });
}

/** Theo leads one trip, which ends when he joins Mara's. */
async function addTrips(context: ServerContext, { theo, mara }: SeedUsers) {
  const { firestore } = context;
  const plan = createRoutePlan();
  for (const [leader, member] of [
    [theo, mara],
    [mara, theo],
  ]) {
    const [teamSessionId, chatId] = [
      crypto.randomUUID(),
      await createGroup([leader, member], 'Trip', context),
    ];
    await startTeam(context, createCaller(leader.id), { teamSessionId, chatId, plan });
    await joinTeam(context, createCaller(member.id), { teamSessionId });
  }
  await firestore.doc(`livePositions/${theo.id}`).set(createLivePosition(theo.id));
  await firestore.doc(`liveRoutes/${theo.id}`).set(createLiveRoute());
  await firestore
    .doc(`users/${mara.id}/chatStates/${getDirectChatId(theo.id, mara.id)}`)
    .set({ isMuted: true });
  await firestore.collection('guideRequests').add({
    fromFriendId: mara.id,
    toUserId: theo.id,
    destination: plan.destination,
    state: 'sent',
    at: new Date(),
  });
}

/** Each of the two has a post and a work, which the other likes, comments on and reports. */
async function addCommunityItems(context: ServerContext, { theo, mara }: SeedUsers) {
  for (const [author, reader] of [
    [theo, mara],
    [mara, theo],
  ]) {
    const content = { title: `By ${author.nickname}`, media: [await storeImage(context, author.id)] };
    const post = await storePost(context, author.id, content);
    for (const itemPath of [post.path, `works/${await createWork(author, content, context)}`]) {
      await storeLike(context, itemPath, reader.id);
      const commentPath = await storeComment(context, itemPath, {
        authorId: reader.id,
        body: `From ${reader.nickname}`,
      });
      await attachReportedContent(context, await storeReport(context, itemPath, reader.id));
      await attachReportedContent(context, await storeReport(context, commentPath, author.id));
    }
  }
}

/** Gives Theo data in every collection and in the media store. His nickname occurs in no other user's text. */
export async function fillAccount(context: ServerContext) {
  const users = defineSeedUsers(`-${crypto.randomUUID().slice(0, 8)}`);
  users.theo.nickname = 'Theodoric';
  await seedPrivateData(context, users);
  await addRelationships(context, users);
  await addTrips(context, users);
  await addCommunityItems(context, users);
  return users;
}
