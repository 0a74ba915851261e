import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useAccountSummaries } from '@/hooks/audience/useAudienceQueries';
import { useListenerQuery } from '@/hooks/queries/useListenerQuery';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import {
  addLiveComment,
  createLiveCommentsQuery,
  parseLiveComments,
  type LiveComment,
} from '@/services/live/liveComments';

/** Newest first. A comment is left out if its sender and the member block each other. */
export function useLiveComments(broadcastId: string): (LiveComment & { sender: AccountSummary })[] {
  const { firestore } = useServices();
  const query = useMemo(() => createLiveCommentsQuery(firestore, broadcastId), [firestore, broadcastId]);
  const comments = useListenerQuery(`liveComments/${broadcastId}`, query, parseLiveComments).data ?? [];
  const senders = useAccountSummaries([...new Set(comments.map(({ senderId }) => senderId))].sort());
  return comments.flatMap((comment) => {
    const sender = senders.find(({ id }) => id === comment.senderId);
    return sender ? { ...comment, sender } : [];
  });
}

export function useAddLiveCommentMutation(broadcastId: string): UseMutationResult<void, Error, string> {
  const { firestore } = useServices();
  const { accountId } = useSession();
  return useMutation({
    mutationFn: (text) => addLiveComment(firestore, broadcastId, { senderId: accountId, text }),
  });
}
