import { getMessagePreview } from '../messagePreview';

test.each([
  ['You left', { event: 'memberLeft', actorId: 'Theo' }],
  ['Mara removed Jonas', { event: 'memberRemoved', actorId: 'Mara', userIds: ['Jonas'] }],
  ['Mara added Jonas and you', { event: 'membersAdded', actorId: 'Mara', userIds: ['Jonas', 'Theo'] }],
  ['Mara added A, B, C and 2 others', { event: 'membersAdded', actorId: 'Mara', userIds: [...'ABCDE'] }],
  ['Mara started a team trip to Marina', { event: 'teamStarted', actorId: 'Mara', placeName: 'Marina' }],
])('Theo reads a system line as "%s"', (expected, body) => {
  expect(getMessagePreview({ kind: 'system', body }, (userId) => userId, 'Theo')).toBe(expected);
});

test('template syntax in a group name is not interpolated', () => {
  const body = { event: 'groupCreated', actorId: 'Mara', groupName: '{{actor}} $t(appName)' };

  expect(getMessagePreview({ kind: 'system', body }, (userId) => userId)).toBe(
    'Mara created “{{actor}} $t(appName)”',
  );
});
