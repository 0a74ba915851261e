import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { AuthRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { createQueryClient } from '@/services/queries/createQueryClient';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function SignedOutRoot(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={useNavigationTheme()}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
