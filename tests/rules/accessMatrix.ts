import { serverTimestamp, where } from 'firebase/firestore';

import { SIGNED_IN_ROLES } from '@/tests/support/rules';

import {
  COMMENT,
  createMessageFields,
  createReport,
  FORMER_FRIEND_CHAT_ID,
  FRIEND_CHAT_ID,
  FRIENDSHIP,
  GROUP,
  JOINED_AT,
  LIVE_ROUTE,
  PLACE,
  POINT_CHUNK,
  POSITION,
  POST,
  PROFILE,
  ROLE_DOCUMENTS,
  SHARE,
  TEAM_SESSION,
  TRACK,
} from './documents';

interface AccessRow {
  path: string;
  fields: object;
  /** The content of an update. The default is `fields`. */
  changes?: object;
  /** The filter that a list needs. */
  filter?: ReturnType<typeof where>;
  /** The roles that may run each operation. An operation that is left out is denied to all. */
  roles: Partial<Record<'get' | 'list' | 'create' | 'update' | 'delete', string[]>>;
}

const OWNER = ['owner'];
const FRIENDS = ['owner', 'friend'];
const MEMBERS = ['owner', 'member'];
const WORK = { ownerId: 'owner', status: 'visible' };
const POST_EDIT = { title: 'Edited', editedAt: serverTimestamp() };
const VISIBLE_FILTER = where('status', '==', 'visible');
const AUTHOR_FILTER = where('authorId', '==', 'owner');
const OWNER_FILTER = where('ownerId', '==', 'owner');
const MEMBER_FILTER = where('memberIds', 'array-contains', 'owner');

const CLOSED_COLLECTIONS = [
  'accountDeletions',
  'deletedPosts',
  'pushTokens',
  'radarSessions',
  'rateLimits',
  'revokedModerators',
  'signInCodes',
  'userSearch',
  'unknown',
  'users/owner/unknown',
];

export const PARENT_DOCUMENTS = {
  'tracks/track': TRACK,
  'works/visible': WORK,
  'works/hidden': { ...WORK, status: 'hidden' },
  'posts/visible': POST,
  'posts/hidden': { ...POST, status: 'hidden' },
};

function allowRead(roles: string[]) {
  return { get: roles, list: roles };
}

function createMessageRow(chatId: string, roles: AccessRow['roles']): AccessRow {
  const filter = where('sentAt', '>=', JOINED_AT);
  return {
    path: `chats/${chatId}/messages/message`,
    fields: createMessageFields(chatId, 'message'),
    filter,
    roles,
  };
}

function createReactionRows(itemPath: string, readers: string[], writers: string[]): AccessRow[] {
  return [
    {
      path: `${itemPath}/comments/visible`,
      fields: COMMENT,
      filter: VISIBLE_FILTER,
      roles: { ...allowRead(readers), create: writers, delete: OWNER },
    },
    {
      path: `${itemPath}/comments/hidden`,
      fields: { ...COMMENT, status: 'hidden' },
      changes: COMMENT,
      filter: AUTHOR_FILTER,
      roles: allowRead(OWNER),
    },
    {
      path: `${itemPath}/likes/owner`,
      fields: { userId: 'owner', itemPath },
      filter: where('userId', '==', 'owner'),
      roles: { ...allowRead(OWNER), create: writers, update: writers, delete: OWNER },
    },
  ];
}

/** Each document belongs to `owner`, so a write by another role also forges the owner's id. */
export const ACCESS_MATRIX: AccessRow[] = [
  {
    path: 'users/owner',
    fields: PROFILE,
    changes: { nickname: 'Mara' },
    roles: { get: SIGNED_IN_ROLES, update: OWNER },
  },
  {
    path: 'users/owner/chatStates/group',
    fields: { isMuted: true },
    roles: { ...allowRead(OWNER), create: OWNER, update: OWNER },
  },
  {
    path: 'users/owner/blocks/formerFriend',
    fields: { blockerId: 'owner', blockedId: 'formerFriend' },
    roles: allowRead(OWNER),
  },
  {
    path: 'friendships/friend_owner',
    fields: FRIENDSHIP,
    filter: MEMBER_FILTER,
    roles: { get: FRIENDS, list: OWNER },
  },
  {
    path: 'groupInvites/group_friend',
    fields: { inviterId: 'owner', inviteeId: 'friend' },
    filter: where('inviteeId', '==', 'friend'),
    roles: { get: FRIENDS, list: ['friend'] },
  },

  { path: 'chats/group', fields: GROUP, filter: MEMBER_FILTER, roles: { get: MEMBERS, list: OWNER } },
  createMessageRow('group', { ...allowRead(MEMBERS), create: OWNER }),
  createMessageRow(FRIEND_CHAT_ID, { ...allowRead(FRIENDS), create: OWNER }),
  createMessageRow(FORMER_FRIEND_CHAT_ID, allowRead(['owner', 'formerFriend'])),

  {
    path: 'teamSessions/trip',
    fields: TEAM_SESSION,
    filter: where('chatId', '==', 'group'),
    roles: { get: MEMBERS },
  },
  { path: 'teamSessions/ended', fields: ROLE_DOCUMENTS['teamSessions/ended'], roles: { get: MEMBERS } },
  {
    path: 'locationShares/owner_friend',
    fields: SHARE,
    changes: { active: false },
    filter: OWNER_FILTER,
    roles: { get: FRIENDS, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'livePositions/owner',
    fields: { ...POSITION, teamSessionId: 'trip' },
    filter: where('teamSessionId', '==', 'trip'),
    roles: { get: [...MEMBERS, 'friend'], list: MEMBERS, create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'liveRoutes/owner',
    fields: LIVE_ROUTE,
    roles: { get: FRIENDS, create: OWNER, update: OWNER, delete: OWNER },
  },
  // A request is created only in a batch with its card; guideRequests.test.ts runs that in every role.
  {
    path: 'guideRequests/card',
    fields: { fromFriendId: 'friend', toUserId: 'owner', state: 'sent' },
    changes: { state: 'started' },
    filter: where('toUserId', '==', 'owner'),
    roles: { get: FRIENDS, list: OWNER },
  },

  {
    path: 'tracks/track',
    fields: TRACK,
    changes: { revision: 2, updatedAt: serverTimestamp() },
    filter: OWNER_FILTER,
    roles: { ...allowRead(OWNER), create: OWNER, update: OWNER },
  },
  {
    path: 'tracks/track/places/place',
    fields: PLACE,
    roles: { ...allowRead(OWNER), create: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'tracks/track/pointChunks/0',
    fields: POINT_CHUNK,
    roles: { ...allowRead(OWNER), create: OWNER, update: OWNER },
  },
  { path: 'works/visible', fields: WORK, filter: VISIBLE_FILTER, roles: allowRead(SIGNED_IN_ROLES) },
  { path: 'works/visible/places/place', fields: PLACE, roles: allowRead(SIGNED_IN_ROLES) },
  {
    path: 'works/hidden',
    fields: { ...WORK, status: 'hidden' },
    changes: WORK,
    filter: OWNER_FILTER,
    roles: allowRead(OWNER),
  },
  { path: 'works/hidden/places/place', fields: PLACE, roles: allowRead(OWNER) },

  {
    path: 'posts/visible',
    fields: POST,
    changes: POST_EDIT,
    filter: VISIBLE_FILTER,
    roles: { ...allowRead(SIGNED_IN_ROLES), create: OWNER, update: OWNER },
  },
  {
    path: 'posts/hidden',
    fields: { ...POST, status: 'hidden' },
    changes: POST_EDIT,
    filter: AUTHOR_FILTER,
    roles: allowRead(OWNER),
  },
  ...createReactionRows('posts/visible', SIGNED_IN_ROLES, OWNER),
  ...createReactionRows('works/visible', SIGNED_IN_ROLES, OWNER),
  ...createReactionRows('posts/hidden', OWNER, []),
  ...createReactionRows('works/hidden', OWNER, []),
  { ...createReport('posts/visible'), roles: { ...allowRead(['moderator']), create: OWNER } },

  ...CLOSED_COLLECTIONS.map((collectionPath) => ({
    path: `${collectionPath}/owner`,
    fields: { userId: 'owner' },
    roles: {},
  })),
];
