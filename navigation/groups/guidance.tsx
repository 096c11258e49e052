import { GuidanceLayout } from '@/components/guidance/GuidanceLayout';
import { Stack } from '@/navigation/stack';
import { GuidanceScreen } from '@/screens/guidance/GuidanceScreen';

export const guidanceScreens = (
  <Stack.Group screenLayout={({ children }) => <GuidanceLayout>{children}</GuidanceLayout>}>
    <Stack.Screen name="Guidance" component={GuidanceScreen} options={{ animation: 'fade' }} />
  </Stack.Group>
);
