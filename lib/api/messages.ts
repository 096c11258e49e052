import {
  collection,
  type CollectionReference,
  doc,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type Query,
  type QuerySnapshot,
  serverTimestamp,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore';

import { MAX_UNREAD_COUNT, MESSAGE_PAGE_SIZE } from '@/domain/chats/limits';
import {
  type Message,
  type MessageContent,
  type MessageCursor,
  messageCursorSchema,
  messageSchema,
} from '@/domain/chats/message';
import type { MessageHistory } from '@/domain/chats/messageHistory';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { fetchDocument, parseDocument } from './documents';
import { throwAppError, toAppError } from './firebaseErrors';
import { addGuideRequestToBatch } from './guideRequests';
import type { Observer } from './listeners';

/** The rules refuse a query whose `since` precedes the time at which the user joined the chat. */
export interface MessageRange {
  chatId: string;
  since: Date;
}

export interface NewMessage {
  id: string;
  chatId: string;
  senderId: string;
  content: MessageContent;
}

export type NewGuideRequest = Parameters<typeof addGuideRequestToBatch>[2];

function getMessagesReference(backend: Backend, chatId: string): CollectionReference {
  return collection(backend.firestore, 'chats', chatId, 'messages');
}

function queryLatestPage(backend: Backend, { chatId, since }: MessageRange): Query {
  return query(
    getMessagesReference(backend, chatId),
    where('sentAt', '>=', since),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

/** A message never changes, so those of `previousPage` are not parsed again. */
function parsePage({ docs }: QuerySnapshot, previousPage: MessageHistory | null = null): MessageHistory {
  const parsedMessagesById = new Map(previousPage?.messages.map((message) => [message.id, message]));
  const lastDocumentOfFullPage = docs[MESSAGE_PAGE_SIZE - 1];
  return {
    messages: docs
      .flatMap(
        (document) => parsedMessagesById.get(document.id) ?? parseDocument(document, messageSchema) ?? [],
      )
      .reverse(),
    olderCursor: lastDocumentOfFullPage ? parseDocument(lastDocumentOfFullPage, messageCursorSchema) : null,
  };
}

/**
 * Emits the latest page, or null while the listener is not up to date with the server. A page holds none
 * of this phone's pending writes, because a pending server timestamp matches no range.
 */
export function subscribeToLatestMessages(
  backend: Backend,
  range: MessageRange,
  observer: Observer<MessageHistory | null>,
): Unsubscribe {
  let page: MessageHistory | null = null;
  return onSnapshot(
    queryLatestPage(backend, range),
    { includeMetadataChanges: true },
    (snapshot) => {
      page = snapshot.metadata.fromCache ? null : parsePage(snapshot, page);
      observer.onData(page);
    },
    (error) => observer.onError(toAppError(error)),
  );
}

/** Returns the page before `cursor`, or the latest page if it is null. */
export async function fetchMessagePage(
  backend: Backend,
  range: MessageRange,
  cursor: MessageCursor | null,
): Promise<MessageHistory> {
  const latestPage = queryLatestPage(backend, range);
  const page = cursor ? query(latestPage, startAfter(cursor.sentAt, cursor.id)) : latestPage;
  return parsePage(await getDocsFromServer(page).catch(throwAppError));
}

/** The rules refuse to read a missing message, so this rejects with `common/FORBIDDEN` for one. */
export function fetchMessage(backend: Backend, chatId: string, messageId: string): Promise<Message | null> {
  return fetchDocument(doc(getMessagesReference(backend, chatId), messageId), messageSchema);
}

/** Counts up to `MAX_UNREAD_COUNT` messages of senders other than `userId`. It is billed as one read. */
export async function countIncomingMessages(
  backend: Backend,
  { chatId, since }: MessageRange,
  userId: string,
): Promise<number> {
  const incomingMessages = query(
    getMessagesReference(backend, chatId),
    where('sentAt', '>=', since),
    where('senderId', '!=', userId),
    orderBy('sentAt'),
    limit(MAX_UNREAD_COUNT),
  );
  return (await getCountFromServer(incomingMessages).catch(throwAppError)).data().count;
}

/**
 * Stays pending for as long as the server is unreachable, while the SDK retries. Rejects with
 * `common/FORBIDDEN` if the rules refuse the message, which they also do if it already exists.
 */
export async function createMessage(
  backend: Backend,
  { id, chatId, senderId, content }: NewMessage,
  guideRequest?: NewGuideRequest,
): Promise<Message> {
  const batch = writeBatch(backend.firestore);
  batch.set(doc(getMessagesReference(backend, chatId), id), {
    ...content,
    chatId,
    senderId,
    clientId: id,
    sentAt: serverTimestamp(),
  });
  if (guideRequest) addGuideRequestToBatch(backend, batch, guideRequest);
  await batch.commit().catch(throwAppError);
  // The SDK does not report the server's time with the acknowledgement.
  return { ...content, id, chatId, senderId, sentAt: new Date() };
}
