import { deletePostContract } from '@/domain/community/contracts';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { createCallable } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { updateCommentCount, updateLikeCount } from './counters';
import { deletePost } from './deletePost';

const COUNT_UPDATERS = { likes: updateLikeCount, comments: updateCommentCount };

export function createCommunityFunctions(getContext: GetServerContext): FunctionGroup {
  // A failed run needs no retry: the next one counts everything again.
  function createCountTrigger(items: 'posts' | 'works', reactions: 'likes' | 'comments'): CallableFunction {
    return onDocumentWritten(`${items}/{itemId}/${reactions}/{reactionId}`, ({ params }) =>
      COUNT_UPDATERS[reactions](getContext(), `${items}/${params.itemId}`).catch((error: unknown) =>
        logError(`count ${reactions}`, error),
      ),
    );
  }

  return {
    deletePost: createCallable(getContext, deletePostContract, deletePost),
    countPostLikes: createCountTrigger('posts', 'likes'),
    countPostComments: createCountTrigger('posts', 'comments'),
    countWorkLikes: createCountTrigger('works', 'likes'),
    countWorkComments: createCountTrigger('works', 'comments'),
  };
}
