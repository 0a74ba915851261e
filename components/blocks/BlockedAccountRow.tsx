import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useUnblockMutation } from '@/hooks/blocks/useBlocks';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { SIZES, SPACING } from '@/lib/theme/metrics';

export function BlockedAccountRow({ account }: { account: AccountSummary }): ReactElement {
  const sheet = useDisclosure();
  const unblockMutation = useUnblockMutation();
  return (
    <View style={styles.row}>
      <ListRow
        picture={<Avatar account={account} size={SIZES.touchTarget} />}
        label={account.displayName}
        detail={`@${account.handle}`}
      >
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${account.displayName}`}
          variant="secondary"
          isCompact
          isLoading={unblockMutation.isPending}
          onPress={sheet.onOpen}
        />
      </ListRow>
      <ConfirmSheet
        {...sheet}
        title={`Unblock ${account.displayName}?`}
        message="They can find you and see what is public, like any member. They don’t get back their place as a fan, in your circles or on your posts."
        confirmLabel="Unblock"
        confirmVariant="primary"
        onConfirm={() => unblockMutation.mutate(account)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
