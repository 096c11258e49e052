import {
  collection,
  doc,
  type DocumentSnapshot,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import {
  FEED_PAGE_SIZE,
  type FeedFilter,
  type FeedItem,
  feedItemSchema,
  getItemPath,
  ITEM_COLLECTIONS,
  type ItemKey,
} from '@/domain/community/feedItem';
import { hasErrorCode } from '@/domain/errors';

import type { Backend } from './backend';
import { fetchDocument, parseDocument } from './documents';
import { throwAppError } from './firebaseErrors';

/** A snapshot keeps the microseconds and the id that order items with nearly equal dates. */
export type FeedCursor = DocumentSnapshot | null;

export interface FeedPage {
  items: FeedItem[];
  /** Null on the last page. */
  nextCursor: FeedCursor;
}

function createDocumentSchema(type: FeedItem['type']): z.ZodType<FeedItem> {
  return z.preprocess((fields: object) => ({ ...fields, type }), feedItemSchema);
}

/** Authors also see their own hidden items, on their own page. */
function createFeedQuery(backend: Backend, { type, category, authorId }: FeedFilter): Query {
  const { name, authorField } = ITEM_COLLECTIONS[type];
  const isOwnPage = authorId !== undefined && authorId === backend.auth.currentUser?.uid;
  return query(
    collection(backend.firestore, name),
    ...(isOwnPage ? [] : [where('status', '==', 'visible')]),
    ...(category === undefined ? [] : [where('category', '==', category)]),
    ...(authorId === undefined ? [] : [where(authorField, '==', authorId)]),
  );
}

/** Returns the newest items after `cursor`, in one request. */
export async function fetchFeedPage(
  backend: Backend,
  filter: FeedFilter,
  cursor: FeedCursor,
): Promise<FeedPage> {
  const pageQuery = query(
    createFeedQuery(backend, filter),
    orderBy(ITEM_COLLECTIONS[filter.type].dateField, 'desc'),
    ...(cursor ? [startAfter(cursor)] : []),
    limit(FEED_PAGE_SIZE),
  );
  const { docs } = await getDocsFromServer(pageQuery).catch(throwAppError);
  const schema = createDocumentSchema(filter.type);
  return {
    items: docs.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []),
    nextCursor: docs[FEED_PAGE_SIZE - 1] ?? null,
  };
}

export async function countFeedItems(backend: Backend, filter: FeedFilter): Promise<number> {
  const snapshot = await getCountFromServer(createFeedQuery(backend, filter)).catch(throwAppError);
  return snapshot.data().count;
}

/** Returns null if the item was deleted, or is hidden from this user. */
export async function fetchFeedItem(backend: Backend, key: ItemKey): Promise<FeedItem | null> {
  try {
    return await fetchDocument(doc(backend.firestore, getItemPath(key)), createDocumentSchema(key.type));
  } catch (error) {
    if (hasErrorCode(error, 'common/FORBIDDEN')) return null;
    throw error;
  }
}
