import { create } from 'zustand';
import type { NewAccount } from '@/domain/accounts/accountSchemas';

interface OnboardingState {
  /** Keeps the sign-up form on screen between creating the login and claiming the handle. */
  isSigningUp: boolean;
  /** The input and the error of a handle claim that failed after the login was created. */
  failedClaim: { values: NewAccount; error: unknown } | null;
  shouldShowPrimer: boolean;
}

export const useOnboardingStore = create<OnboardingState>(() => ({
  isSigningUp: false,
  failedClaim: null,
  shouldShowPrimer: false,
}));
