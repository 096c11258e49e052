import { createNewMessageFilter } from '../newMessageFilter';

/** Passes each history, given as the `sentAt` of its messages, and returns the last result in that form. */
function filterHistories(startedAtMs, ...histories) {
  const filterNewMessages = createNewMessageFilter(new Date(startedAtMs));
  return histories
    .map((timesMs) =>
      filterNewMessages(timesMs.map((timeMs) => ({ id: String(timeMs), sentAt: new Date(timeMs) }))),
    )
    .at(-1)
    .map(({ sentAt }) => sentAt.getTime());
}

test('messages from before the start are not new', () => {
  expect(filterHistories(10, [8, 9, 11])).toEqual([11]);
});

test('a message is new only once', () => {
  expect(filterHistories(10, [11], [11, 12])).toEqual([12]);
});

test('a message that arrives after a later one is new', () => {
  expect(filterHistories(10, [12], [11, 12])).toEqual([11]);
});

test('an older page is not new', () => {
  expect(filterHistories(10, [8, 9], [6, 7, 8, 9])).toEqual([]);
});

test("a message is new although the phone's clock is ahead", () => {
  expect(filterHistories(100, [9], [9, 11])).toEqual([11]);
});
