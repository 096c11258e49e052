import { createMessage } from '@/tests/support/messages';

import { createMessageRows } from '../messageRows';

function createSecondRow(changes) {
  const firstMessage = { ...createMessage({ sentAt: new Date(2027, 0, 9, 23, 50) }), status: 'sent' };
  return createMessageRows([firstMessage, { ...firstMessage, ...changes }])[1];
}

test('a message from the same sender five minutes later continues the group', () => {
  expect(createSecondRow({ sentAt: new Date(2027, 0, 9, 23, 55) })).toMatchObject({
    isFirstOfDay: false,
    isFirstOfGroup: false,
  });
});

test.each([
  ['from another sender', { senderId: 'mara' }],
  ['six minutes later', { sentAt: new Date(2027, 0, 9, 23, 56) }],
  ['that is still being sent', { status: 'sending' }],
  ['from the system', { kind: 'system' }],
])('a message %s starts a group', (_description, changes) => {
  expect(createSecondRow(changes).isFirstOfGroup).toBe(true);
});

test('the first message after local midnight starts a day', () => {
  expect(createSecondRow({ sentAt: new Date(2027, 0, 10, 0, 0) }).isFirstOfDay).toBe(true);
});
