import { matchQuery, type UseMutationResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { showToast } from '@/stores/toastStore';

export function useBlockedAccountsQuery(): PagedQuery<AccountSummary> {
  return usePagedQuery(useSession().trpc.blocks.listBlockedAccounts.infiniteQueryOptions({}, PAGE_OPTIONS));
}

/** `onBlocked` runs before the cache is dropped, which unmounts whatever showed the account. */
export function useBlockMutation(onBlocked?: () => void): UseMutationResult<void, Error, AccountSummary> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ id }) => api.blocks.blockAccount.mutate({ accountId: id }),
    onSuccess: (_, { displayName }) => {
      onBlocked?.();
      // Any cached page can hold the account's content, so all are dropped, on the device too.
      const ownAccountFilter = trpc.accounts.getOwnAccount.pathFilter();
      void queryClient.resetQueries({ predicate: (query) => !matchQuery(ownAccountFilter, query) });
      void queryClient.invalidateQueries(ownAccountFilter);
      void Image.clearDiskCache();
      showToast({ message: `${displayName} is blocked` });
    },
  });
}

export function useUnblockMutation(): UseMutationResult<void, Error, AccountSummary> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ id }) => api.blocks.unblockAccount.mutate({ accountId: id }),
    onSuccess: (_, { displayName }) => {
      showToast({ message: `${displayName} is unblocked` });
      return queryClient.invalidateQueries(trpc.blocks.pathFilter());
    },
  });
}
