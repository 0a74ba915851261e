import type { SheetAction } from '@/components/ui/ActionSheet';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useBlockMutation } from '@/hooks/blocks/useBlocks';

/** The Block entry of a menu, with its confirmation. */
export function useBlockAction(account: AccountSummary, onBlocked?: () => void): SheetAction {
  const blockMutation = useBlockMutation(onBlocked);
  return {
    label: 'Block',
    icon: 'ban-outline',
    isDestructive: true,
    onPress: () => blockMutation.mutate(account),
    confirmation: {
      title: `Block ${account.displayName}?`,
      message:
        'You won’t see each other anywhere on Dayroll. You stop being each other’s fans and leave each other’s circles. They aren’t told.',
      confirmLabel: 'Block',
    },
  };
}
