import { Stack } from '@/navigation/stack';

export const sharingScreens = <Stack.Group>{null}</Stack.Group>;
