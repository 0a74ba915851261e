import type { UseMutationResult } from '@tanstack/react-query';
import type { AccountSettings, OwnAccountView } from '@/domain/accounts/accountViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { updateAccountSettings } from '@/services/settings/updateAccountSettings';
import { requireConnection } from '@/stores/connectivityStore';

/** Shows the change at once, and puts the previous value back if saving it fails. */
function useOwnAccountMutation<Change>(
  saveChange: (change: Change) => Promise<void>,
  applyChange: (account: OwnAccountView, change: Change) => OwnAccountView,
): UseMutationResult<void, Error, Change> {
  const { trpc, queryClient } = useSession();
  const queryKey = trpc.accounts.getOwnAccount.queryKey();
  return useActionMutation({
    mutationFn: async (change) => {
      requireConnection();
      await queryClient.cancelQueries({ queryKey });
      const previousAccount = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, (account) => account && applyChange(account, change));
      await saveChange(change).catch((error: unknown) => {
        queryClient.setQueryData(queryKey, previousAccount);
        throw error;
      });
    },
  });
}

export function useUpdateSettingsMutation(): UseMutationResult<void, Error, Partial<AccountSettings>> {
  const { firestore } = useServices();
  const { accountId } = useSession();
  return useOwnAccountMutation(
    (change) => updateAccountSettings(firestore, accountId, change),
    (account, change) => ({ ...account, settings: { ...account.settings, ...change } }),
  );
}

export function useSetHiddenFromSearchMutation(): UseMutationResult<void, Error, boolean> {
  const { api } = useSession();
  return useOwnAccountMutation(
    (isHidden) => api.search.setHiddenFromSearch.mutate({ isHidden }),
    (account, isHiddenFromSearch) => ({ ...account, isHiddenFromSearch }),
  );
}
