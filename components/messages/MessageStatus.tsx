import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { DisplayedMessage } from '@/hooks/messages/useConversation';
import { useRetryMessageMutation } from '@/hooks/messages/useMessageMutations';
import { useUploadState } from '@/hooks/uploads/useUploadState';

/** The delivery state under one of the member's own messages. */
export function MessageStatus({
  message: { id, pending, readAtMs },
}: {
  message: DisplayedMessage;
}): ReactElement {
  const retryMutation = useRetryMessageMutation();
  const uploadFailure = useUploadState((state) => state.items.get(id)?.failure);
  const failure =
    pending?.status === 'failed' ? { message: pending.failureMessage, canRetry: true } : uploadFailure;

  if (pending && failure) {
    return (
      <View role="alert" style={styles.failure}>
        <Text
          variant="caption"
          color="danger"
          style={styles.failureText}
        >{`Not sent. ${failure.message}`}</Text>
        {failure.canRetry && (
          <Button label="Retry" variant="link" isCompact onPress={() => retryMutation.mutate(pending)} />
        )}
      </View>
    );
  }
  const storedStatus = readAtMs ? `Read ${format(readAtMs, 'HH:mm')}` : 'Sent';
  return (
    <Text variant="caption" color="textSecondary">
      {pending ? 'Sending…' : storedStatus}
    </Text>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  failureText: { flexShrink: 1, textAlign: 'right' },
});
