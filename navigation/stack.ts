import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { MainStackParamList } from './types';

export const Stack = createNativeStackNavigator<MainStackParamList>();
