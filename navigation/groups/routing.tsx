import { Stack } from '@/navigation/stack';

export const routingScreens = <Stack.Group>{null}</Stack.Group>;
