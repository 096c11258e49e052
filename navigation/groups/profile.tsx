import { Stack } from '@/navigation/stack';

export const profileScreens = <Stack.Group>{null}</Stack.Group>;
