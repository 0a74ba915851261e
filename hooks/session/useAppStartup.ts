import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { FONT_ASSETS } from '@/lib/theme/typography';
import type { AppServices } from '@/services/interfaces/AppServices';
import { setNetworkConnected } from '@/stores/connectivityStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Loads fonts and preferences, and follows the login, the network and the app's state. Returns true when loaded. */
export function useAppStartup({ auth, networkMonitor }: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);

  useEffect(() => {
    void Promise.resolve(usePreferencesStore.persist.rehydrate()).then(() => setArePreferencesLoaded(true));
  }, []);

  useEffect(() => {
    if (!arePreferencesLoaded) return;
    return onAuthStateChanged(auth, (user) =>
      usePreferencesStore.setState({ signedInAccountId: user?.uid ?? null }),
    );
  }, [auth, arePreferencesLoaded]);

  useEffect(
    () =>
      networkMonitor.watchConnection((isConnected) => {
        setNetworkConnected(isConnected);
        onlineManager.setOnline(isConnected);
      }),
    [networkMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  // With the system's font, the app is still usable.
  return arePreferencesLoaded && (areFontsLoaded || fontError !== null);
}
