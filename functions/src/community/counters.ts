import type { Query } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

/** Counts instead of incrementing, because a trigger can run twice and out of order. */
async function storeCount(
  { firestore }: ServerContext,
  itemPath: string,
  field: string,
  query: Query,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const item = await transaction.get(firestore.doc(itemPath));
    if (!item.exists) return;
    const { count } = (await transaction.get(query.count())).data();
    if (count !== item.get(field)) transaction.update(item.ref, { [field]: count });
  });
}

export function updateLikeCount(context: ServerContext, itemPath: string): Promise<void> {
  return storeCount(context, itemPath, 'likeCount', context.firestore.collection(`${itemPath}/likes`));
}

export function updateCommentCount(context: ServerContext, itemPath: string): Promise<void> {
  const comments = context.firestore.collection(`${itemPath}/comments`).where('status', '==', 'visible');
  return storeCount(context, itemPath, 'commentCount', comments);
}
