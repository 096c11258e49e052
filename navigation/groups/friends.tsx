import { Stack } from '@/navigation/stack';
import { BlockedUsersScreen } from '@/screens/friends/BlockedUsersScreen';
import { FriendsScreen } from '@/screens/friends/FriendsScreen';
import { InvitationsScreen } from '@/screens/friends/InvitationsScreen';
import { RadarScreen } from '@/screens/friends/RadarScreen';

export const friendsScreens = (
  <Stack.Group>
    <Stack.Screen name="Friends" component={FriendsScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Radar" component={RadarScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
  </Stack.Group>
);
