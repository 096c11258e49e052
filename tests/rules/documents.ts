import { serverTimestamp } from 'firebase/firestore';

import { createPostFields } from '@/dev/seed/postFields';
import { createLivePosition, createLiveRoute } from '@/dev/team/liveDocuments';
import { getDirectChatId } from '@/domain/chats/chat';
import { createOpenReport } from '@/domain/community/report';
import { createShare } from '@/domain/sharing/locationShare';
import { createTextContent } from '@/tests/support/messages';

// Valid documents, as the user `owner` writes them.

export const DESTINATION = { lat: 38.5, lon: -12.5, name: 'Alder Lighthouse' };
export const PROFILE = { authSubject: 'owner', publicId: '48K27QPM', nickname: 'Theo', avatarUrl: null };
export const SHARE = {
  ...createShare('owner', 'friend', 'oneHour', Date.now()),
  startedAt: serverTimestamp(),
};
export const POSITION = createLivePosition('owner', { at: serverTimestamp() });
export const LIVE_ROUTE = createLiveRoute({ at: serverTimestamp() });
export const PLACE = { ...DESTINATION, order: 0, text: '', media: [] };
export const POINT_CHUNK = { polyline: 'abc', timeDeltas: '0,1000', elevations: '', segmentStarts: [0] };
export const POST = createPostFields('owner', { createdAt: serverTimestamp() });
export const COMMENT = {
  authorId: 'owner',
  body: 'Well worth it.',
  status: 'visible',
  createdAt: serverTimestamp(),
};

export const TRACK = {
  ownerId: 'owner',
  title: 'River loop',
  source: 'recorded',
  mode: 'walk',
  distanceM: 300,
  durationS: 200,
  polyline: 'abc',
  pointChunkCount: 1,
  hidesEnds: true,
  hiddenZones: [],
  intro: '',
  media: [],
  createdAt: new Date(0),
  status: 'draft',
  publishedRevision: null,
  revision: 1,
  changeIds: ['change'],
  mediaUrls: [],
  deletedAt: null,
  updatedAt: serverTimestamp(),
};

export function createMessageFields(chatId: string, clientId: string, overrides = {}) {
  return {
    chatId,
    clientId,
    senderId: 'owner',
    sentAt: serverTimestamp(),
    ...createTextContent('Hello'),
    ...overrides,
  };
}

export function createReport(targetPath: string) {
  const { id, ...fields } = createOpenReport('owner', { targetPath, reason: 'spam' });
  return { path: `reports/${id}`, fields: { ...fields, createdAt: serverTimestamp() } };
}

// The documents that define the roles.

export const JOINED_AT = new Date(1000);
export const FRIEND_CHAT_ID = getDirectChatId('owner', 'friend');
export const FORMER_FRIEND_CHAT_ID = getDirectChatId('owner', 'formerFriend');

function createChat(kind: string, memberIds: string[]) {
  const joinedAt = Object.fromEntries(memberIds.map((userId) => [userId, JOINED_AT]));
  return { kind, ownerId: 'owner', memberIds, joinedAt };
}

export const FRIENDSHIP = { memberIds: ['friend', 'owner'], status: 'accepted' };
export const GROUP = createChat('group', ['owner', 'member']);
export const TEAM_SESSION = {
  chatId: 'group',
  leaderId: 'owner',
  memberIds: ['owner', 'member'],
  state: 'active',
};

/**
 * `owner` shares their location with `friend`, and is in a group and its team trip with `member`.
 * `formerFriend` keeps a direct chat, and `formerMember` a message and a trip in the group.
 */
export const ROLE_DOCUMENTS = {
  'friendships/friend_owner': FRIENDSHIP,
  'locationShares/owner_friend': SHARE,
  [`chats/${FRIEND_CHAT_ID}`]: createChat('direct', ['friend', 'owner']),
  [`chats/${FORMER_FRIEND_CHAT_ID}`]: createChat('direct', ['formerFriend', 'owner']),
  'chats/group': GROUP,
  'chats/group/messages/farewell': createMessageFields('group', 'farewell', { senderId: 'formerMember' }),
  'teamSessions/trip': TEAM_SESSION,
  'teamSessions/ended': { ...TEAM_SESSION, memberIds: ['owner', 'formerMember'], state: 'ended' },
};
