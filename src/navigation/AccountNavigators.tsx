import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CodeScreen } from '@/features/accounts/screens/CodeScreen';
import { NewPasswordScreen } from '@/features/accounts/screens/NewPasswordScreen';
import { PasswordSignInScreen } from '@/features/accounts/screens/PasswordSignInScreen';
import { ProfileSetupScreen } from '@/features/accounts/screens/ProfileSetupScreen';
import { SignInScreen } from '@/features/accounts/screens/SignInScreen';

import type { SignInParamList } from './types';

const SCREEN_OPTIONS = { headerShown: false };

const SignInStack = createNativeStackNavigator<SignInParamList>();
const SetupStack = createNativeStackNavigator<Record<'NewPassword' | 'ProfileSetup', undefined>>();

export function SignInNavigator() {
  return (
    <SignInStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <SignInStack.Screen name="Welcome" component={SignInScreen} />
      <SignInStack.Screen name="Password" component={PasswordSignInScreen} />
      <SignInStack.Screen name="Code" component={CodeScreen} />
    </SignInStack.Navigator>
  );
}

export function AccountSetupNavigator({ step }: { step: 'password' | 'profile' }) {
  return (
    <SetupStack.Navigator screenOptions={SCREEN_OPTIONS}>
      {step === 'password' ? (
        <SetupStack.Screen name="NewPassword" component={NewPasswordScreen} />
      ) : (
        <SetupStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
    </SetupStack.Navigator>
  );
}
