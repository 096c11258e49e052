import { Stack } from '@/navigation/stack';
import { AuthorScreen } from '@/screens/community/AuthorScreen';
import { ModerationQueueScreen } from '@/screens/community/ModerationQueueScreen';
import { PostComposerScreen } from '@/screens/community/PostComposerScreen';
import { PostScreen } from '@/screens/community/PostScreen';
import { WorkCommentsScreen } from '@/screens/community/WorkCommentsScreen';
import { WorkMapScreen } from '@/screens/community/WorkMapScreen';
import { WorkScreen } from '@/screens/community/WorkScreen';

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="Work" component={WorkScreen} />
    <Stack.Screen name="WorkComments" component={WorkCommentsScreen} />
    <Stack.Screen name="WorkMap" component={WorkMapScreen} />
    <Stack.Screen name="Author" component={AuthorScreen} />
    <Stack.Screen name="PostComposer" component={PostComposerScreen} />
    <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
  </Stack.Group>
);
