import { createMessage, createTextContent } from '@/tests/support/messages';

import { MESSAGE_PAGE_SIZE } from '../limits';
import { getLatestPage, listDisplayedMessages, mergeLatestPage } from '../messageHistory';

function createHistory(ids: string[], olderCursor = null) {
  return { messages: ids.map((id) => createMessage({ id })), olderCursor };
}

function listStatuses({ sentIds = [], outboxIds = [], failedIds = [] }) {
  return listDisplayedMessages({
    userId: 'theo',
    sentMessages: createHistory(sentIds).messages,
    outboxEntries: outboxIds.map((id) => ({ id, content: createTextContent(id) })),
    failedIds,
  }).map(({ id, status }) => `${id} ${status}`);
}

test('a latest page that overlaps the history extends it', () => {
  const { messages } = mergeLatestPage(createHistory(['a', 'b', 'c']), createHistory(['c', 'd']));

  expect(messages.map(({ id }) => id)).toEqual(['a', 'b', 'c', 'd']);
});

test('a latest page that does not overlap the history replaces it, so that no gap is hidden', () => {
  const latestPage = createHistory(['y', 'z'], { id: 'y', sentAt: new Date() });

  expect(mergeLatestPage(createHistory(['a', 'b']), latestPage)).toEqual(latestPage);
});

test('the latest page of a long history continues before its own first message', () => {
  const ids = Array.from({ length: MESSAGE_PAGE_SIZE + 5 }, (_, index) => String(index));

  expect(getLatestPage(createHistory(ids)).olderCursor.id).toBe('5');
});

test('a stored message whose acknowledgement was lost is listed once, as sent', () => {
  expect(listStatuses({ sentIds: ['a'], outboxIds: ['a'] })).toEqual(['a sent']);
});

test('a failed message follows the stored ones', () => {
  expect(listStatuses({ sentIds: ['b'], outboxIds: ['a'], failedIds: ['a'] })).toEqual([
    'b sent',
    'a failed',
  ]);
});
