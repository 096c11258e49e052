import { Stack } from '@/navigation/stack';

export const chatsScreens = <Stack.Group>{null}</Stack.Group>;
