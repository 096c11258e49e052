import { Stack } from '@/navigation/stack';
import { AddGroupMembersScreen } from '@/screens/chats/AddGroupMembersScreen';
import { ChatScreen } from '@/screens/chats/ChatScreen';
import { GroupDetailsScreen } from '@/screens/chats/GroupDetailsScreen';
import { NewGroupScreen } from '@/screens/chats/NewGroupScreen';

export const chatsScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
    <Stack.Screen name="GroupDetails" component={GroupDetailsScreen} />
    <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
  </Stack.Group>
);
