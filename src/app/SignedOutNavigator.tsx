import type { ReactElement } from 'react';

import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SCREEN_OPTIONS, Stack } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
