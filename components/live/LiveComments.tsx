import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { CommentForm } from '@/components/engagement/CommentForm';
import { Text } from '@/components/ui/Text';
import { liveCommentSchema } from '@/domain/live/broadcasts';
import { useAddLiveCommentMutation, useLiveComments } from '@/hooks/live/useLiveComments';
import { SPACING } from '@/lib/theme/metrics';

const LIST_HEIGHT = 220;

export function LiveComments({ broadcastId }: { broadcastId: string }): ReactElement {
  const comments = useLiveComments(broadcastId);
  const addMutation = useAddLiveCommentMutation(broadcastId);

  return (
    <>
      <FlatList
        inverted
        data={comments}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        renderItem={({ item }) => (
          <View style={styles.comment}>
            <Avatar account={item.sender} size={32} />
            <View style={styles.texts}>
              <Text variant="caption" weight="semibold" numberOfLines={1}>
                {item.sender.handle}
              </Text>
              <Text>{item.text}</Text>
            </View>
          </View>
        )}
      />
      <CommentForm schema={liveCommentSchema} mutation={addMutation} onSend={addMutation.mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: LIST_HEIGHT },
  comment: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
