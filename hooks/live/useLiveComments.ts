import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { RECENT_LIVE_COMMENT_COUNT } from '@/domain/limits';
import { useAccountSummaries } from '@/hooks/audience/useAudienceQueries';
import { useListenerQuery } from '@/hooks/queries/useListenerQuery';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { isUnavailableError } from '@/services/api/apiErrors';
import {
  addLiveComment,
  createLiveCommentQueries,
  parseLiveComments,
  type LiveComment,
} from '@/services/live/liveComments';

/** Newest first. A comment is left out until its sender is loaded, and if that account is deleted. */
export function useLiveComments(broadcastId: string): (LiveComment & { sender: AccountSummary })[] {
  const { firestore } = useServices();
  const { accountId } = useSession();
  const queries = useMemo(
    () => createLiveCommentQueries(firestore, broadcastId, accountId),
    [firestore, broadcastId, accountId],
  );
  const sent = useListenerQuery(`sentLiveComments/${broadcastId}`, queries.sent, parseLiveComments);
  const received = useListenerQuery(
    `receivedLiveComments/${broadcastId}`,
    queries.received,
    parseLiveComments,
  );
  const comments = [...(sent.data ?? []), ...(received.data ?? [])]
    .sort((first, second) => second.sentAtMs - first.sentAtMs)
    .slice(0, RECENT_LIVE_COMMENT_COUNT);
  const senders = useAccountSummaries([...new Set(comments.map(({ senderId }) => senderId))].sort());
  return comments.flatMap((comment) => {
    const sender = senders.find(({ id }) => id === comment.senderId);
    return sender ? { ...comment, sender } : [];
  });
}

export function useAddLiveCommentMutation(broadcastId: string): UseMutationResult<void, Error, string> {
  const { firestore } = useServices();
  const { accountId, api } = useSession();
  return useMutation({
    mutationFn: async (text) => {
      try {
        await addLiveComment(firestore, broadcastId, { senderId: accountId, text });
      } catch (error) {
        // If the rules refused it for the rate limit, this throws the message that says when to try again.
        if (isUnavailableError(error)) await api.live.checkCommentLimit.query();
        throw error;
      }
    },
  });
}
