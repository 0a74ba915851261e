import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutRoot } from './navigation/SignedOutRoot';
import { CrashFallback } from '@/components/ui/CrashFallback';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppStartup } from '@/hooks/session/useAppStartup';
import { ServicesContext } from '@/hooks/session/useServices';
import { ColorSchemeContext, usePreferredColorScheme } from '@/hooks/ui/useTheme';
import type { AppServices } from '@/services/interfaces/AppServices';
import { useOnboardingStore } from '@/stores/auth/onboardingStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement | null {
  const isLoaded = useAppStartup(services);
  const colorScheme = usePreferredColorScheme();
  const accountId = usePreferencesStore((preferences) => preferences.signedInAccountId);
  const isSigningUp = useOnboardingStore((state) => state.isSigningUp);

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={CrashFallback}>
              {accountId && !isSigningUp ? (
                <SignedInRoot key={accountId} accountId={accountId} />
              ) : (
                <SignedOutRoot />
              )}
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </ServicesContext>
  );
}
