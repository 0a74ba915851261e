import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { SIZES, SPACING } from '@/lib/theme/metrics';

interface AccountRowProps {
  account: AccountSummary;
  /** Defaults to the handle. */
  detail?: string;
  onPress: () => void;
  avatarShape?: 'circle' | 'square';
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function AccountRow({
  account,
  detail = `@${account.handle}`,
  onPress,
  avatarShape,
  children,
}: AccountRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable aria-label={`${account.displayName}, ${detail}`} onPress={onPress} style={styles.account}>
        <Avatar
          account={account}
          size={avatarShape === 'square' ? 38 : SIZES.touchTarget}
          shape={avatarShape}
        />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={1}>
            {account.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  account: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  labels: { flex: 1 },
});
