import { z } from 'zod';

import { workSchema } from '@/domain/tracks/work';

import type { FeedTab, PostCategory } from './feedTab';
import { postSchema } from './post';

export const FEED_PAGE_SIZE = 20;

/** A post or a published work: either can be liked, commented on, reported and shared. */
export const feedItemSchema = z.discriminatedUnion('type', [
  postSchema.extend({ type: z.literal('post') }),
  workSchema.extend({ type: z.literal('track') }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;
export type ItemOfType<Type> = Extract<FeedItem, { type: Type }>;
export type PostItem = ItemOfType<'post'>;
export type WorkItem = ItemOfType<'track'>;
export type ItemKey = Pick<FeedItem, 'type' | 'id'>;

/** The collection of each item type, with the names of its author and date fields. */
export const ITEM_COLLECTIONS = {
  post: { name: 'posts', authorField: 'authorId', dateField: 'createdAt' },
  track: { name: 'works', authorField: 'ownerId', dateField: 'publishedAt' },
} as const;

export interface FeedFilter {
  type: FeedItem['type'];
  category?: PostCategory;
  authorId?: string;
}

export function getTabFilter(tab: FeedTab): FeedFilter {
  return tab === 'works' ? { type: 'track' } : { type: 'post', category: tab };
}

/** Returns null for the filter of an author's page. */
export function getFilterTab({ category, authorId }: FeedFilter): FeedTab | null {
  return authorId === undefined ? (category ?? 'works') : null;
}

export function isItemOfType<Type extends FeedItem['type']>(
  item: FeedItem,
  type: Type,
): item is ItemOfType<Type> {
  return item.type === type;
}

export function getItemPath({ type, id }: ItemKey): string {
  return `${ITEM_COLLECTIONS[type].name}/${id}`;
}

export function getAuthorId(item: FeedItem): string {
  return item.type === 'post' ? item.authorId : item.ownerId;
}

export function getPublicationDate(item: FeedItem): Date {
  return item.type === 'post' ? item.createdAt : item.publishedAt;
}
