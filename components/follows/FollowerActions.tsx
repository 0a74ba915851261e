import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useFollowerDecisionMutation } from '@/hooks/follows/useFollowLists';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function RemoveFollowerButton({ account }: { account: AccountSummary }): ReactElement {
  const sheet = useDisclosure();
  const decisionMutation = useFollowerDecisionMutation();
  return (
    <>
      <Button
        label="Remove"
        accessibilityLabel={`Remove ${account.displayName}`}
        variant="secondary"
        isCompact
        isLoading={decisionMutation.isPending}
        onPress={sheet.onOpen}
      />
      <ConfirmSheet
        {...sheet}
        title={`Remove ${account.displayName}?`}
        message="They stop seeing your posts for fans and friends, and aren’t told. Unless you approve new fans, they can become one again."
        confirmLabel="Remove fan"
        onConfirm={() => decisionMutation.mutate({ accountId: account.id, action: 'removeFollower' })}
      />
    </>
  );
}

export function FollowRequestButtons({ account }: { account: AccountSummary }): ReactElement {
  const { mutate, isPending } = useFollowerDecisionMutation();
  return (
    <>
      <Button
        label="Approve"
        accessibilityLabel={`Approve ${account.displayName}`}
        isCompact
        isDisabled={isPending}
        onPress={() => mutate({ accountId: account.id, action: 'approveRequest' })}
      />
      <IconButton
        icon="close"
        label={`Decline ${account.displayName}`}
        size="md"
        color="textSecondary"
        isDisabled={isPending}
        onPress={() => mutate({ accountId: account.id, action: 'removeFollower' })}
      />
    </>
  );
}
