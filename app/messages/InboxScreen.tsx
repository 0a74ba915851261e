import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContactStrip } from '@/components/messages/ContactStrip';
import { ConversationRow } from '@/components/messages/ConversationRow';
import { NewMessageButton } from '@/components/messages/NewMessageButton';
import { useSearchAction } from '@/components/search/useSearchAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListenerBoundary } from '@/components/ui/ListenerBoundary';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useInbox } from '@/hooks/messages/useInbox';

const EMPTY_TEXTS = {
  conversations: {
    title: 'No conversations yet',
    message: 'Write to a friend, or tap Message on any journal.',
  },
  requests: { title: 'No requests', message: 'A first message from someone who isn’t a friend waits here.' },
};

export function InboxScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof EMPTY_TEXTS>('conversations');
  const { query, loadMore } = useInbox();
  const searchAction = useSearchAction();
  const requestCount = query.data?.filter(({ isRequest }) => isRequest).length ?? 0;
  const entries = query.data?.filter(({ isRequest }) => isRequest === (tab === 'requests')) ?? [];

  return (
    <Screen>
      <ScreenHeader title="Messages" actions={<NewMessageButton />} />
      <OfflineBanner isStale={query.isPaused} />
      <ContactStrip />
      <SegmentedTabs
        labels={{
          conversations: 'Conversations',
          requests: requestCount > 0 ? `Requests (${requestCount})` : 'Requests',
        }}
        value={tab}
        onChange={setTab}
      />
      <ListenerBoundary query={query} loadingView={<ListSkeleton />}>
        {() => (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.otherAccountId}
            renderItem={({ item }) => <ConversationRow entry={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMore}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="chatbubbles-outline"
                {...EMPTY_TEXTS[tab]}
                action={tab === 'conversations' ? searchAction : undefined}
              />
            }
          />
        )}
      </ListenerBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1 } });
