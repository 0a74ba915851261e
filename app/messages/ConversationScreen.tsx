import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { ConversationSkeleton } from '@/components/messages/ConversationSkeleton';
import { ConversationView } from '@/components/messages/ConversationView';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRecipientQuery } from '@/hooks/messages/useConversation';

export function ConversationScreen({ route }: MemberScreenProps<'Conversation'>): ReactElement {
  const recipientQuery = useRecipientQuery(route.params.accountId);
  return (
    <Screen>
      {recipientQuery.data ? (
        <ConversationView {...recipientQuery.data} />
      ) : (
        <>
          <ScreenHeader title="Conversation" />
          <QueryFallback query={recipientQuery} loadingView={<ConversationSkeleton />} />
        </>
      )}
    </Screen>
  );
}
