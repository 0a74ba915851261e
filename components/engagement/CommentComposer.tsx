import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { CommentForm } from './CommentForm';
import { commentTextSchema } from '@/domain/engagement/engagement';
import { useAddCommentMutation } from '@/hooks/engagement/useEngagement';

export function CommentComposer({ mediaId }: { mediaId: string }): ReactElement {
  const addMutation = useAddCommentMutation(mediaId);
  return (
    <CommentForm
      isGuarded
      schema={commentTextSchema}
      mutation={addMutation}
      onSend={(text, options) => {
        // The same text keeps its id, so a retry after a lost response adds nothing.
        const isRetry = addMutation.isError && addMutation.variables.text === text;
        addMutation.mutate(isRetry ? addMutation.variables : { commentId: randomUUID(), text }, options);
      }}
    />
  );
}
