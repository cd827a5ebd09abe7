import type { ReactElement } from 'react';

import { JoinScreen } from '@/features/auth/JoinScreen';
import { PasswordResetScreen } from '@/features/auth/PasswordResetScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { SignUpScreen } from '@/features/auth/SignUpScreen';

import { Stack, stackOptions } from './navigators';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
