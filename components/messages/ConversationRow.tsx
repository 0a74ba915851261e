import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { SkeletonRow } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { InboxEntry } from '@/hooks/messages/useInbox';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { SPACING } from '@/lib/theme/metrics';

const AVATAR_SIZE = 54;

export function ConversationRow({ entry }: { entry: InboxEntry }): ReactElement {
  const navigation = useNavigation();
  const { account, otherAccountId, lastSenderId, previewText, lastMessageAtMs, unreadCount } = entry;
  if (!account) return <SkeletonRow />;
  const isUnread = unreadCount > 0;
  const preview = `${lastSenderId === otherAccountId ? '' : 'You: '}${previewText || 'Sent an attachment'}`;
  return (
    <Touchable
      aria-label={`${account.displayName}, ${isUnread ? `${unreadCount} unread, ` : ''}${preview}`}
      onPress={() => navigation.navigate('Conversation', { accountId: otherAccountId })}
      style={styles.row}
    >
      <Avatar account={account} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text weight={isUnread ? 'semibold' : 'medium'} numberOfLines={1}>
          {account.displayName}
        </Text>
        <Text
          variant="callout"
          weight={isUnread ? 'semibold' : undefined}
          color={isUnread ? 'text' : 'textSecondary'}
          numberOfLines={1}
        >
          {preview}
        </Text>
      </View>
      <View style={styles.status}>
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(lastMessageAtMs)}
        </Text>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: SPACING.xs },
});
