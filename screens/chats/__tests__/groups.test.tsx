import { waitUntil } from '@/dev/simulated/waitUntil';
import { removeGroupMember } from '@/functions/src/chats/groups';
import { createGroup, readStoredChat } from '@/tests/support/chats';
import { openChat, startChatApp } from '@/tests/support/chatScreens';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext, createUser } from '@/tests/support/users';

let theo, mara, chatId, app;

async function openGroupDetails(members) {
  chatId = await createGroup(members);
  await openChat(app, 'Coast weekend');
  await app.pressControl('Group details');
}

function waitForMembers(members) {
  return waitUntil(async () =>
    expect((await readStoredChat(chatId)).memberIds).toEqual(members.map(({ id }) => id)),
  );
}

beforeEach(async () => {
  ({ theo, mara, app } = await startChatApp());
});

test('creating a group opens its chat', async () => {
  await app.pressControl('Chats', 'tab');
  await app.pressControl('New group');
  await app.enterText('Group name', 'Sunday riders');
  await app.pressControl('Mara', 'checkbox');

  await app.pressControl('Create group');

  expect(await app.findByText('2 members')).toBeOnTheScreen();
  expect(await app.findByText('You created “Sunday riders”')).toBeOnTheScreen();
});

test('a member renames the group', async () => {
  await openGroupDetails([theo, mara]);
  await app.pressControl('Change name or icon');
  await app.enterText('Group name', 'Summit run');

  await app.pressControl('Save');

  expect(await app.findByRole('heading', { name: 'Summit run' })).toBeOnTheScreen();
});

test('a member adds a friend', async () => {
  await openGroupDetails([theo]);
  await app.pressControl('Add friends');
  await app.pressControl('Mara', 'checkbox');

  await app.pressControl('Add 1 friend');

  await waitForMembers([theo, mara]);
});

test('the owner removes a member', async () => {
  await openGroupDetails([theo, mara]);
  await app.pressControl('Mara');
  await app.pressControl('Remove from group');

  await app.pressControl('Remove');

  await waitForMembers([theo]);
});

test('leaving a group returns to the chat list', async () => {
  await openGroupDetails([theo, mara]);
  await app.pressControl('Leave group');

  await app.pressControl('Leave');

  expect(await app.findByRole('button', { name: 'New group' })).toBeOnTheScreen();
  await waitForMembers([mara]);
});

test('the chat becomes read-only for a removed member', async () => {
  chatId = await createGroup([mara, theo]);
  await openChat(app, 'Coast weekend');

  await removeGroupMember(adminContext, createCaller(mara.id), { chatId, memberId: theo.id });

  expect(await app.findByText(/^You’re no longer in this group/)).toBeOnTheScreen();
});

test('a member who is not a friend can be sent a request', async () => {
  await openGroupDetails([theo, await createUser('Noor')]);
  await app.pressControl('Noor');

  await app.pressControl('Add friend Noor');

  expect(await app.findByRole('button', { name: 'Cancel request to Noor' })).toBeOnTheScreen();
});

test('a member can be blocked from the member list', async () => {
  await openGroupDetails([mara, theo]);
  await app.pressControl('Mara, Owner');
  await app.pressControl('Block Mara');

  await app.pressControl('Block');

  expect(await app.findByText('Mara is blocked.')).toBeOnTheScreen();
});
