import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { ErrorNotice } from '@/components/ui/Notice';
import { TextComposer } from '@/components/ui/TextComposer';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { SPACING } from '@/lib/theme/metrics';

interface CommentFormProps {
  schema: z.ZodString;
  mutation: { isPending: boolean; error: Error | null };
  onSend: (text: string, options: { onSuccess: () => void }) => void;
  /** Asks before the user leaves with unsent text. */
  isGuarded?: boolean;
}

/** Keeps the text until it has been sent, and offers Retry if sending fails. */
export function CommentForm({ schema, mutation, onSend, isGuarded }: CommentFormProps): ReactElement {
  const [text, setText] = useState('');
  const [sentText, setSentText] = useState('');

  function sendComment(commentText: string): void {
    setSentText(commentText);
    onSend(commentText, {
      // Text that was typed during the request stays.
      onSuccess: () =>
        setText((currentText) => (schema.safeParse(currentText).data === commentText ? '' : currentText)),
    });
  }

  return (
    <>
      {mutation.error && (
        <View style={styles.notice}>
          <ErrorNotice error={mutation.error} onRetry={() => sendComment(sentText)} />
        </View>
      )}
      <TextComposer
        label="Add a comment"
        text={text}
        onChangeText={setText}
        schema={schema}
        isSending={mutation.isPending}
        onSend={sendComment}
      />
      {isGuarded && <UnsavedChangesGuard hasChanges={text.trim() !== ''} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.md } });
