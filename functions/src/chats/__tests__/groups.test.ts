import { seedFriendships } from '@/dev/seed/seedFriends';
import { getDirectChatId } from '@/domain/chats/chat';
import { createGroupContract } from '@/domain/chats/contracts';
import { MAX_GROUP_MEMBER_COUNT } from '@/domain/chats/limits';
import { readStoredChat, readStoredMessages, createGroup as seedGroup } from '@/tests/support/chats';
import { createRoutePlan } from '@/tests/support/routes';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { joinTeam } from '@/functions/src/team/joinTeam';
import { startTeam } from '@/functions/src/team/startTeam';

import { addGroupMembers, createGroup, leaveGroup, removeGroupMember, updateGroup } from '../groups';

const OWNER = createCaller('owner');
const MEMBER = createCaller('member');
const NEW_GROUP = { chatId: 'new-group', name: 'Sunday riders', mode: 'moto', friendIds: ['friend'] };

let context;

function createUserIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

function seedFriends(userId: string, friendIds: string[]) {
  return seedFriendships(
    context,
    friendIds.map((id) => [{ id: userId }, { id }]),
  );
}

function seedGroupWithMembers(memberIds = ['owner', 'member', 'third']) {
  return seedGroup(
    memberIds.map((id) => ({ id })),
    'Coast weekend',
    context,
  );
}

async function readEvents(chatId: string) {
  return (await readStoredMessages(chatId, context)).map(({ body }) => body.event);
}

beforeEach(async () => {
  context = createIsolatedContext();
  await seedFriends('friend', ['owner', 'member', 'stranger']);
});

describe('createGroup', () => {
  test('makes the caller the owner and their friends members', async () => {
    await createGroup(context, OWNER, NEW_GROUP);

    expect(await readStoredChat('new-group', context)).toMatchObject({
      name: 'Sunday riders',
      ownerId: 'owner',
      memberIds: ['owner', 'friend'],
    });
  });

  test('is idempotent', async () => {
    await createGroup(context, OWNER, NEW_GROUP);

    await createGroup(context, OWNER, NEW_GROUP);

    expect(await readEvents('new-group')).toEqual(['groupCreated']);
  });

  test('refuses a user who is not a friend of the caller', () =>
    expect(createGroup(context, OWNER, { ...NEW_GROUP, friendIds: ['friend', 'stranger'] })).rejects.toThrow(
      'chats/NOT_FRIENDS',
    ));

  test.each([
    ['the id of a direct chat', { chatId: getDirectChatId('friend', 'member') }],
    ['no friend', { friendIds: [] }],
    ['200 friends', { friendIds: createUserIds('friend', MAX_GROUP_MEMBER_COUNT) }],
    ['a blank name', { name: '  ' }],
  ])('has a contract that refuses %s', (_description, changes) => {
    expect(createGroupContract.requestSchema.safeParse({ ...NEW_GROUP, ...changes }).success).toBe(false);
  });
});

test.each([createGroup, updateGroup, addGroupMembers, removeGroupMember, leaveGroup])(
  '$name refuses a caller who is not a member',
  async (handler) => {
    const request = { ...NEW_GROUP, chatId: await seedGroupWithMembers(), memberId: 'member' };

    await expect(handler(context, createCaller('stranger'), request)).rejects.toThrow('chats/NOT_MEMBER');
  },
);

test('a repeated rename by a member posts one system line', async () => {
  const chatId = await seedGroupWithMembers();
  await updateGroup(context, MEMBER, { chatId, name: 'Renamed', mode: null });

  await updateGroup(context, MEMBER, { chatId, name: 'Renamed', mode: null });

  expect(await readEvents(chatId)).toEqual(['groupCreated', 'groupRenamed']);
});

describe('addGroupMembers', () => {
  test('leaves no earlier message in the document that the new member reads', async () => {
    const chatId = await seedGroupWithMembers();

    await addGroupMembers(context, MEMBER, { chatId, friendIds: ['friend'] });

    const { lastMessage, joinedAt } = await readStoredChat(chatId, context);
    expect(lastMessage).toMatchObject({ sentAt: joinedAt.friend, body: { event: 'membersAdded' } });
  });

  test('is idempotent', async () => {
    const chatId = await seedGroupWithMembers(['owner']);
    await addGroupMembers(context, OWNER, { chatId, friendIds: ['friend'] });

    await addGroupMembers(context, OWNER, { chatId, friendIds: ['friend'] });

    expect((await readStoredChat(chatId, context)).memberIds).toEqual(['owner', 'friend']);
  });

  test('refuses a user who is not a friend of the caller', async () => {
    const request = { chatId: await seedGroupWithMembers(), friendIds: ['stranger'] };

    await expect(addGroupMembers(context, OWNER, request)).rejects.toThrow('chats/NOT_FRIENDS');
  });
});

describe('removeGroupMember', () => {
  test('removes the entry that lets the member read messages', async () => {
    const chatId = await seedGroupWithMembers();

    await removeGroupMember(context, OWNER, { chatId, memberId: 'member' });

    expect(Object.keys((await readStoredChat(chatId, context)).joinedAt).sort()).toEqual(['owner', 'third']);
  });

  test('posts one system line when it is retried', async () => {
    const chatId = await seedGroupWithMembers();
    await removeGroupMember(context, OWNER, { chatId, memberId: 'member' });

    await removeGroupMember(context, OWNER, { chatId, memberId: 'member' });

    expect(await readEvents(chatId)).toEqual(['groupCreated', 'memberRemoved']);
  });

  test('refuses a caller who is not the owner', async () => {
    const request = { chatId: await seedGroupWithMembers(), memberId: 'third' };

    await expect(removeGroupMember(context, MEMBER, request)).rejects.toThrow('chats/NOT_OWNER');
  });
});

describe('leaveGroup', () => {
  test('transfers ownership to the member who joined first', async () => {
    const chatId = await seedGroupWithMembers();

    await leaveGroup(context, OWNER, { chatId });

    expect(await readStoredChat(chatId, context)).toMatchObject({
      ownerId: 'member',
      memberIds: ['member', 'third'],
    });
  });

  test('deletes the group and its messages with the last member', async () => {
    const chatId = await seedGroupWithMembers(['owner']);

    await leaveGroup(context, OWNER, { chatId });

    expect(await readStoredChat(chatId, context)).toBeNull();
    expect(await readEvents(chatId)).toEqual([]);
  });
});

test.each([
  ['leaves', (chatId) => leaveGroup(context, MEMBER, { chatId })],
  ['is removed from', (chatId) => removeGroupMember(context, OWNER, { chatId, memberId: 'member' })],
])('a member who %s a group also leaves its team trip', async (_description, removeMember) => {
  const chatId = await seedGroupWithMembers();
  await startTeam(context, OWNER, { teamSessionId: 'trip', chatId, plan: createRoutePlan() });
  await joinTeam(context, MEMBER, { teamSessionId: 'trip' });

  await removeMember(chatId);

  expect((await context.firestore.doc('teamSessions/trip').get()).get('memberIds')).toEqual(['owner']);
});
