import { createContext, use } from 'react';
import type { AccountSession } from '@/stores/session/createAccountSession';

export const SessionContext = createContext<AccountSession | null>(null);

export function useSession(): AccountSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
