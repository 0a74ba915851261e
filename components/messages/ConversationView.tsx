import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ConversationHeader } from './ConversationHeader';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageComposer } from './MessageComposer';
import { MessageRow } from './MessageRow';
import { RequestPanel } from './RequestPanel';
import { useBlockAction } from '@/components/blocks/useBlockAction';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListenerBoundary } from '@/components/ui/ListenerBoundary';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useConversation } from '@/hooks/messages/useConversation';
import { useConversationSummary } from '@/hooks/messages/useInbox';
import { useClearConversationMutation } from '@/hooks/messages/useMessageMutations';
import { createConversationRows } from '@/lib/messages/conversationRows';
import { SPACING } from '@/lib/theme/metrics';

export function ConversationView({
  profile,
  canSend,
}: {
  profile: ProfileView;
  canSend: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { id: otherAccountId, displayName } = profile;
  const { query, loadMore } = useConversation(otherAccountId);
  const rows = useMemo(() => createConversationRows(query.data ?? []), [query.data]);
  const lastOwnRow = rows.find(({ message }) => message.senderId !== otherAccountId && !message.pending);

  // The summary follows the first message by a moment, and until then an attachment must stay covered.
  const isFriend = profile.isFollowedByViewer && profile.isFollowingViewer;
  const isRequest =
    (useConversationSummary(otherAccountId)?.isRequest ?? true) &&
    !isFriend &&
    rows.length > 0 &&
    rows.every(({ message }) => message.senderId === otherAccountId);

  const clearMutation = useClearConversationMutation(otherAccountId);
  const clearAction: SheetAction = {
    label: isRequest ? 'Delete request' : 'Clear conversation',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => clearMutation.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    confirmation: {
      title: 'Delete these messages?',
      message: `They are removed for you. ${displayName} keeps their copy.`,
      confirmLabel: 'Delete',
    },
  };
  const blockAction = useBlockAction(profile, () => navigation.goBack());

  return (
    <>
      <ConversationHeader
        profile={profile}
        actions={rows.length > 0 ? [clearAction, blockAction] : [blockAction]}
      />
      <OfflineBanner isStale={query.isPaused} />
      <ListenerBoundary query={query} loadingView={<ConversationSkeleton />}>
        {() =>
          rows.length === 0 ? (
            <EmptyState
              icon="chatbubble-outline"
              title={canSend ? 'Say hello' : 'Messages are closed'}
              message={
                canSend
                  ? `Only you and ${displayName} can read this conversation.`
                  : `${displayName} isn’t taking new messages.`
              }
            />
          ) : (
            <FlatList
              inverted
              data={rows}
              keyExtractor={(row) => row.key}
              renderItem={({ item: row }) => (
                <MessageRow
                  row={row}
                  otherAccount={profile}
                  isRequest={isRequest}
                  hasStatus={row === lastOwnRow || row.message.pending !== undefined}
                />
              )}
              onEndReached={loadMore}
              keyboardDismissMode="interactive"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.messages}
            />
          )
        }
      </ListenerBoundary>
      {isRequest && <RequestPanel senderName={displayName} actions={[clearAction, blockAction]} />}
      {canSend && (query.data || query.isPaused) && <MessageComposer recipientId={otherAccountId} />}
    </>
  );
}

const styles = StyleSheet.create({ messages: { paddingVertical: SPACING.sm } });
