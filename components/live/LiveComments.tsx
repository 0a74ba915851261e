import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextComposer } from '@/components/ui/TextComposer';
import { liveCommentSchema } from '@/domain/live/broadcasts';
import { useAddLiveCommentMutation, useLiveComments } from '@/hooks/live/useLiveComments';
import { SPACING } from '@/lib/theme/metrics';

const LIST_HEIGHT = 220;

export function LiveComments({ broadcastId }: { broadcastId: string }): ReactElement {
  const [text, setText] = useState('');
  const comments = useLiveComments(broadcastId);
  const addMutation = useAddLiveCommentMutation(broadcastId);

  function sendComment(commentText: string): void {
    addMutation.mutate(commentText, {
      onSuccess: () => setText((currentText) => (currentText === text ? '' : currentText)),
    });
  }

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
      {addMutation.isError && (
        <View style={styles.notice}>
          <ErrorNotice error={addMutation.error} onRetry={() => sendComment(addMutation.variables)} />
        </View>
      )}
      <TextComposer
        label="Add a comment"
        text={text}
        onChangeText={setText}
        schema={liveCommentSchema}
        isSending={addMutation.isPending}
        onSend={sendComment}
      />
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
  notice: { paddingHorizontal: SPACING.md },
});
