import { createFriendRequest } from '@/domain/friends/friendship';
import { ensureDirectChat } from '@/functions/src/chats/membership';
import { getFriendshipReference } from '@/functions/src/friends/relationships';
import type { ServerContext } from '@/functions/src/serverContext';

import type { SeedUsers } from './testLogins';

/** Writes what an accepted request leaves for each pair: the friendship and the direct chat. */
export function seedFriendships(
  context: ServerContext,
  pairs: readonly (readonly [{ id: string }, { id: string }])[],
): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    for (const [sender, recipient] of pairs) {
      transaction.set(getFriendshipReference(context.firestore, sender.id, recipient.id), {
        ...createFriendRequest(sender.id, recipient.id, new Date(context.getNowMs())),
        status: 'accepted',
      });
      ensureDirectChat(context, transaction, sender.id, recipient.id);
    }
  });
}

export async function seedFriends(context: ServerContext, users: SeedUsers): Promise<void> {
  const { theo, mara, jonas, ines, kenji, lena, noor } = users;
  await seedFriendships(context, [
    ...[mara, jonas, ines, kenji, lena].map((friend) => [theo, friend] as const),
    ...[jonas, ines, kenji].map((friend) => [mara, friend] as const),
    [jonas, lena],
  ]);
  await getFriendshipReference(context.firestore, noor.id, theo.id).set(
    createFriendRequest(noor.id, theo.id, new Date(context.getNowMs())),
  );
}
