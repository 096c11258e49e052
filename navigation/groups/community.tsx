import { Stack } from '@/navigation/stack';

export const communityScreens = <Stack.Group>{null}</Stack.Group>;
