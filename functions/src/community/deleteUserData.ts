import { postSchema } from '@/domain/community/post';

import { deleteMatchingDocuments } from '@/functions/src/core/deleteDocuments';
import { parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

import { deletePostData } from './deletePost';

/** Deletes the user's posts, comments, likes and reports, and the reported copies of their content. */
export async function deleteUserCommunityData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const posts = await firestore.collection('posts').where('authorId', '==', userId).get();
  for (const post of parseDocuments(posts, postSchema)) await deletePostData(context, post);

  const queries = [
    firestore.collectionGroup('comments').where('authorId', '==', userId),
    firestore.collectionGroup('likes').where('userId', '==', userId),
    firestore.collection('reports').where('reporterId', '==', userId),
    firestore.collection('reports').where('content.authorId', '==', userId),
  ];
  for (const query of queries) await deleteMatchingDocuments(query);
}
