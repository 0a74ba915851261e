import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { OwnAccountView } from '@/domain/accounts/accountViews';
import { useSession } from '@/hooks/session/useSession';

export const OwnAccountContext = createContext<OwnAccountView | null>(null);

/** The data is null for a login that has not claimed a handle. */
export function useOwnAccountQuery(): UseQueryResult<OwnAccountView | null, unknown> {
  return useQuery(useSession().trpc.accounts.getOwnAccount.queryOptions());
}

/** The signed-in member's profile and settings. They are loaded before any member screen renders. */
export function useOwnAccount(): OwnAccountView {
  const account = use(OwnAccountContext);
  if (!account) throw new Error('useOwnAccount requires an OwnAccountContext provider');
  return account;
}
