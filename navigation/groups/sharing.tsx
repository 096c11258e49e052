import { Stack } from '@/navigation/stack';
import { ViewersScreen } from '@/screens/sharing/ViewersScreen';

export const sharingScreens = (
  <Stack.Group>
    <Stack.Screen name="Viewers" component={ViewersScreen} />
  </Stack.Group>
);
