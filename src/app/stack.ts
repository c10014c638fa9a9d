import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../screens/routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen draws its own header. */
export const SCREEN_OPTIONS = { headerShown: false };
