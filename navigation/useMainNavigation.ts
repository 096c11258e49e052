import { type NavigationProp, useNavigation } from '@react-navigation/native';

import type { MainStackParamList } from './types';

/** The navigation methods that work anywhere in the signed-in app, in sheets too. */
export type MainNavigation = Pick<NavigationProp<MainStackParamList>, 'navigate' | 'goBack' | 'dispatch'>;

export function useMainNavigation(): MainNavigation {
  return useNavigation<NavigationProp<MainStackParamList>>();
}
