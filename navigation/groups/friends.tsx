import { Stack } from '@/navigation/stack';

export const friendsScreens = <Stack.Group>{null}</Stack.Group>;
