export type FriendsParamList = {
  Friends: undefined;
  BlockedUsers: undefined;
  Radar: undefined;
  Invitations: undefined;
};
