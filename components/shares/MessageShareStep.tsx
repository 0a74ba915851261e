import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AccountPicker } from '@/components/accounts/AccountPicker';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { useSendMessageMutation } from '@/hooks/messages/useMessageMutations';
import { useRecipientAccessQuery } from '@/hooks/shares/useShares';
import { showToast } from '@/stores/toastStore';

interface MessageShareProps extends MediaWithOwner {
  onDone: () => void;
}

function SendPanel({
  media,
  owner,
  recipient,
  onDone,
}: MessageShareProps & { recipient: AccountSummary }): ReactElement {
  const navigation = useNavigation();
  const accessQuery = useRecipientAccessQuery(media.id, recipient.id);
  const sendMutation = useSendMessageMutation();
  const { displayName } = recipient;

  function reportResult(isDelivered: boolean): void {
    const action = {
      label: 'Open',
      onPress: () => navigation.navigate('Conversation', { accountId: recipient.id }),
    };
    showToast({
      message: isDelivered ? `Sent to ${displayName}` : 'Not sent. You can retry in the conversation.',
      action,
    });
    onDone();
  }

  return (
    <>
      {accessQuery.isError && <ErrorNotice error={accessQuery.error} onRetry={accessQuery.refetch} />}
      {accessQuery.data === 'hidden' && (
        <Notice
          icon="eye-off-outline"
          isError
          message={`${displayName} can’t see this post. Change who can see it first.`}
        />
      )}
      {accessQuery.data === 'unknown' && (
        <Notice
          icon="lock-closed-outline"
          message={`This post isn’t public. ${displayName} can’t see it unless ${owner.displayName} posted it for them too.`}
        />
      )}
      <Button
        label={`Send to ${displayName}`}
        isDisabled={accessQuery.data === 'hidden'}
        isLoading={sendMutation.isPending}
        onPress={() =>
          sendMutation.mutate(
            { recipientId: recipient.id, text: '', mediaId: media.id },
            { onSuccess: reportResult },
          )
        }
      />
    </>
  );
}

export function MessageShareStep(props: MessageShareProps): ReactElement {
  const [recipient, setRecipient] = useState<AccountSummary | null>(null);
  return (
    <>
      <AccountPicker
        role="radio"
        selectedIds={recipient ? [recipient.id] : []}
        onToggle={(account) => setRecipient(account)}
      />
      {recipient && <SendPanel {...props} recipient={recipient} />}
    </>
  );
}
