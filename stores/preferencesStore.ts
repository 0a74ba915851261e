import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ColorScheme } from '@/lib/theme/colors';
import { getStorageKey } from '@/services/storage/RecordStorage';

interface Preferences {
  theme: ColorScheme | 'system';
  /** Remembered so that cached screens open before Firebase Auth has checked its session over the network. */
  signedInAccountId: string | null;
}

/** State that belongs to the device, not to an account. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', signedInAccountId: null }), {
    name: getStorageKey('preferences'),
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
