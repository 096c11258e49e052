export interface DeclaredQuery {
  collection: string;
  isCollectionGroup?: boolean;
  /** Each is a field and an operator. */
  where?: string[];
  /** Each is a field and a direction. */
  orderBy?: string[];
}

/** The filtered or ordered Firestore queries of each source file. An `or` counts as one query per operand. */
export const QUERIES_BY_FILE: Record<string, DeclaredQuery[]> = {
  'functions/src/account/deleteAccount.ts': [{ collection: 'accountDeletions', where: ['dueAt <='] }],
  'functions/src/auth/accounts.ts': [{ collection: 'users', where: ['publicId =='] }],
  'functions/src/chats/deleteUserData.ts': [
    { collection: 'chats', where: ['memberIds array-contains'] },
    { collection: 'messages', isCollectionGroup: true, where: ['senderId =='] },
    { collection: 'messages', isCollectionGroup: true, where: ['body.userIds array-contains'] },
    { collection: 'messages', where: ['sentAt >='], orderBy: ['sentAt desc'] },
  ],
  'functions/src/community/counters.ts': [{ collection: 'comments', where: ['status =='] }],
  'functions/src/community/deleteUserData.ts': [
    { collection: 'posts', where: ['authorId =='] },
    { collection: 'comments', isCollectionGroup: true, where: ['authorId =='] },
    { collection: 'likes', isCollectionGroup: true, where: ['userId =='] },
    { collection: 'reports', where: ['reporterId =='] },
    { collection: 'reports', where: ['content.authorId =='] },
  ],
  'functions/src/friends/deleteUserData.ts': [
    { collection: 'friendships', where: ['memberIds array-contains'] },
  ],
  'functions/src/friends/relationships.ts': [
    { collection: 'blocks', isCollectionGroup: true, where: ['blockedId =='] },
  ],
  'functions/src/friends/userSearch.ts': [
    { collection: 'userSearch', where: ['publicId =='] },
    { collection: 'userSearch', where: ['terms array-contains'], orderBy: ['nicknameLength asc'] },
  ],
  'functions/src/maintenance/endIdleTeams.ts': [{ collection: 'livePositions', where: ['teamSessionId =='] }],
  'functions/src/maintenance/expireDocuments.ts': [
    { collection: 'guideRequests', where: ['state ==', 'at <='] },
    { collection: 'locationShares', where: ['expiresAt <='] },
    { collection: 'radarSessions', where: ['expiresAt <='] },
    { collection: 'groupInvites', where: ['expiresAt <='] },
    { collection: 'signInCodes', where: ['expiresAt <='] },
    { collection: 'rateLimits', where: ['expiresAt <='] },
  ],
  'functions/src/moderation/attachReportedContent.ts': [{ collection: 'places', orderBy: ['order asc'] }],
  'functions/src/moderation/resolveReports.ts': [
    { collection: 'reports', where: ['targetPath ==', 'state =='] },
  ],
  'functions/src/push/pushTokens.ts': [{ collection: 'pushTokens', where: ['userId in'] }],
  'functions/src/radar/deleteUserData.ts': [
    { collection: 'groupInvites', where: ['inviterId =='] },
    { collection: 'groupInvites', where: ['inviteeId =='] },
  ],
  'functions/src/radar/groupInvites.ts': [
    { collection: 'groupInvites', where: ['inviterId in', 'inviteeId in'] },
  ],
  'functions/src/radar/radarSessions.ts': [{ collection: 'radarSessions', orderBy: ['geohash asc'] }],
  'functions/src/sharing/deleteUserData.ts': [
    { collection: 'locationShares', where: ['ownerId =='] },
    { collection: 'locationShares', where: ['viewerId =='] },
    { collection: 'guideRequests', where: ['fromFriendId =='] },
    { collection: 'guideRequests', where: ['toUserId =='] },
  ],
  'functions/src/team/deleteUserData.ts': [
    { collection: 'teamSessions', where: ['memberIds array-contains'] },
  ],
  'functions/src/team/removeTeamMember.ts': [
    { collection: 'teamSessions', where: ['memberIds array-contains', 'state =='] },
  ],
  'functions/src/team/teamDocuments.ts': [{ collection: 'teamSessions', where: ['state =='] }],
  'functions/src/tracks/deleteTrack.ts': [{ collection: 'tracks', where: ['ownerId ==', 'deletedAt =='] }],
  'functions/src/tracks/deleteUserData.ts': [
    { collection: 'works', where: ['ownerId =='] },
    { collection: 'tracks', where: ['ownerId =='] },
  ],
  'functions/src/tracks/publishTrack.ts': [{ collection: 'places', orderBy: ['order asc'] }],

  'lib/api/chats.ts': [{ collection: 'chats', where: ['memberIds array-contains'] }],
  'lib/api/comments.ts': [
    { collection: 'comments', where: ['status =='], orderBy: ['createdAt desc'] },
    { collection: 'comments', where: ['authorId =='], orderBy: ['createdAt desc'] },
  ],
  'lib/api/feed.ts': [
    { collection: 'posts', where: ['status ==', 'category =='], orderBy: ['createdAt desc'] },
    { collection: 'posts', where: ['status ==', 'authorId =='], orderBy: ['createdAt desc'] },
    { collection: 'posts', where: ['authorId =='], orderBy: ['createdAt desc'] },
    { collection: 'posts', where: ['status ==', 'authorId =='] },
    { collection: 'works', where: ['status =='], orderBy: ['publishedAt desc'] },
    { collection: 'works', where: ['status ==', 'ownerId =='], orderBy: ['publishedAt desc'] },
    { collection: 'works', where: ['ownerId =='], orderBy: ['publishedAt desc'] },
    { collection: 'works', where: ['status ==', 'ownerId =='] },
  ],
  'lib/api/friends.ts': [{ collection: 'friendships', where: ['memberIds array-contains'] }],
  'lib/api/guideRequests.ts': [{ collection: 'guideRequests', where: ['toUserId ==', 'state =='] }],
  'lib/api/likes.ts': [{ collection: 'likes', isCollectionGroup: true, where: ['userId ==', 'itemPath in'] }],
  'lib/api/livePositions.ts': [{ collection: 'livePositions', where: ['teamSessionId =='] }],
  'lib/api/locationShares.ts': [
    { collection: 'locationShares', where: ['ownerId ==', 'active =='] },
    { collection: 'locationShares', where: ['viewerId ==', 'active =='] },
  ],
  'lib/api/messages.ts': [
    { collection: 'messages', where: ['sentAt >='], orderBy: ['sentAt desc'] },
    { collection: 'messages', where: ['sentAt >=', 'senderId !='], orderBy: ['sentAt asc'] },
  ],
  'lib/api/radar.ts': [{ collection: 'groupInvites', where: ['inviteeId =='] }],
  'lib/api/reports.ts': [{ collection: 'reports', where: ['state =='], orderBy: ['createdAt asc'] }],
  'lib/api/tracks.ts': [
    { collection: 'tracks', where: ['ownerId ==', 'updatedAt >='], orderBy: ['updatedAt desc'] },
    { collection: 'places', orderBy: ['order asc'] },
  ],
  'lib/api/works.ts': [{ collection: 'places', orderBy: ['order asc'] }],
};
