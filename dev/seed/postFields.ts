import type { Post } from '@/domain/community/post';

type StoredPost = Omit<Post, 'id'>;

/** The fields of a stored post. The default title is unique, because tests share one feed. */
export function createPostFields(authorId: string, overrides: Partial<StoredPost> = {}): StoredPost {
  return {
    authorId,
    category: 'cars',
    title: `Post ${crypto.randomUUID()}`,
    body: 'Leave before eight.',
    media: [],
    trackId: null,
    likeCount: 0,
    commentCount: 0,
    status: 'visible',
    createdAt: new Date(),
    editedAt: null,
    ...overrides,
  };
}
