import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CommentView } from '@/domain/engagement/engagement';
import { useDeleteCommentMutation } from '@/hooks/engagement/useEngagement';
import { useSession } from '@/hooks/session/useSession';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { SIZES, SPACING } from '@/lib/theme/metrics';

export function CommentRow({ mediaId, comment }: { mediaId: string; comment: CommentView }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { id, author, text, createdAtMs, canDelete } = comment;
  const isAuthor = useSession().accountId === author.id;
  const deleteMutation = useDeleteCommentMutation(mediaId);
  const reportAction = useReportAction({ type: 'comment', id, mediaId }, author);
  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteMutation.mutate(id),
    confirmation: {
      title: 'Delete this comment?',
      message: 'It is removed for everyone.',
      confirmLabel: 'Delete',
    },
  };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={author.displayName}
        hitSlop={SPACING.xs}
        onPress={() => navigation.navigate('Profile', { handle: author.handle })}
      >
        <Avatar account={author} size={SIZES.compactControl} />
      </Touchable>
      <View style={styles.texts}>
        <View style={styles.byline}>
          <Text variant="footnote" weight="semibold" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {formatTimeAgo(createdAtMs)}
          </Text>
        </View>
        <Text selectable>{text}</Text>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${author.displayName}’s comment`}
        size="md"
        color="textSecondary"
        onPress={menu.onOpen}
      />
      <ActionSheet
        {...menu}
        actions={[...(isAuthor ? [] : [reportAction]), ...(canDelete ? [deleteAction] : [])]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.md,
  },
  texts: { flex: 1, paddingLeft: SPACING.md },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
