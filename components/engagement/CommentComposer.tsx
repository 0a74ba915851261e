import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextComposer } from '@/components/ui/TextComposer';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { commentTextSchema } from '@/domain/engagement/engagement';
import { useAddCommentMutation } from '@/hooks/engagement/useEngagement';
import { SPACING } from '@/lib/theme/metrics';

export function CommentComposer({ mediaId }: { mediaId: string }): ReactElement {
  const [text, setText] = useState('');
  const addMutation = useAddCommentMutation(mediaId);

  function sendComment(commentText: string): void {
    // The same text keeps its id, so a retry after a lost response adds nothing.
    const isRetry = addMutation.isError && addMutation.variables.text === commentText;
    addMutation.mutate(isRetry ? addMutation.variables : { commentId: randomUUID(), text: commentText }, {
      onSuccess: () =>
        setText((currentText) =>
          commentTextSchema.safeParse(currentText).data === commentText ? '' : currentText,
        ),
    });
  }

  return (
    <>
      {addMutation.isError && (
        <View style={styles.notice}>
          <ErrorNotice error={addMutation.error} onRetry={() => sendComment(addMutation.variables.text)} />
        </View>
      )}
      <TextComposer
        label="Add a comment"
        text={text}
        onChangeText={setText}
        schema={commentTextSchema}
        isSending={addMutation.isPending}
        onSend={sendComment}
      />
      <UnsavedChangesGuard hasChanges={text.trim() !== ''} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.md } });
