import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { MESSAGE_PAGE_SIZE } from '@/domain/limits';
import type { ConversationSummary } from '@/domain/messages/messages';
import { useListenerQuery, type ListenerQuery } from '@/hooks/queries/useListenerQuery';
import { useListenerWindow } from '@/hooks/queries/useListenerWindow';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { createSummariesQuery, parseSummaries } from '@/services/messages/conversations';

export interface InboxEntry extends ConversationSummary {
  /** Undefined while it loads. */
  account: AccountSummary | undefined;
}

function useSummaries(count: number): ListenerQuery<ConversationSummary[]> {
  const { firestore } = useServices();
  const { accountId } = useSession();
  const query = useMemo(
    () => createSummariesQuery(firestore, accountId, count),
    [firestore, accountId, count],
  );
  return useListenerQuery('conversationSummaries', query, parseSummaries);
}

/** The summary of a recent conversation, if it has one. */
export function useConversationSummary(otherAccountId: string): ConversationSummary | undefined {
  return useSummaries(MESSAGE_PAGE_SIZE).data?.find((summary) => summary.otherAccountId === otherAccountId);
}

/** The number of recent conversations with an unread message. */
export function useUnreadConversationCount(): number {
  return useSummaries(MESSAGE_PAGE_SIZE).data?.filter(({ unreadCount }) => unreadCount > 0).length ?? 0;
}

export function useInbox(): { query: ListenerQuery<InboxEntry[]>; loadMore: () => void } {
  const { trpc } = useSession();
  const { windowSize, extendWindow } = useListenerWindow(MESSAGE_PAGE_SIZE);
  const query = useSummaries(windowSize);
  const summaries = query.data ?? [];
  // One query for each account, batched into one request, so a new conversation does not reload the others.
  const accountQueries = useQueries({
    queries: summaries.map(({ otherAccountId }) =>
      trpc.accounts.listSummaries.queryOptions({ accountIds: [otherAccountId] }),
    ),
  });
  const entries = summaries.flatMap((summary, index) => {
    const accounts = accountQueries[index]?.data;
    return accounts?.length === 0 ? [] : [{ ...summary, account: accounts?.[0] }];
  });
  return { query: { ...query, data: query.data && entries }, loadMore: () => extendWindow(summaries.length) };
}

export function useContactsQuery(): PagedQuery<AccountSummary> {
  return usePagedQuery(useSession().trpc.messages.listContacts.infiniteQueryOptions({}, PAGE_OPTIONS));
}
