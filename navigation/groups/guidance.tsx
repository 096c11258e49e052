import { Stack } from '@/navigation/stack';

export const guidanceScreens = <Stack.Group>{null}</Stack.Group>;
