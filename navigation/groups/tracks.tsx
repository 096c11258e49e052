import { Stack } from '@/navigation/stack';

export const tracksScreens = <Stack.Group>{null}</Stack.Group>;
