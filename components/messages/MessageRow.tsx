import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MessageMedia, UploadingMedia } from './MessageMedia';
import { MessageStatus } from './MessageStatus';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { DisplayedMessage } from '@/hooks/messages/useConversation';
import { useDeleteMessageMutation } from '@/hooks/messages/useMessageMutations';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { formatMessageTime } from '@/lib/formatting/dates';
import type { ConversationRow } from '@/lib/messages/conversationRows';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { showErrorToast } from '@/stores/toastStore';

function useMessageActions(message: DisplayedMessage, otherAccount: AccountSummary): SheetAction[] {
  const { id, senderId, text } = message;
  const deleteMutation = useDeleteMessageMutation(otherAccount.id);
  const reportAction = useReportAction({ type: 'message', id, senderId }, otherAccount);
  const copyAction: SheetAction = {
    label: 'Copy',
    icon: 'copy-outline',
    onPress: () => void setStringAsync(text).catch(showErrorToast),
  };
  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteMutation.mutate(message),
    confirmation: {
      title: 'Delete this message?',
      message: 'It is removed for both of you.',
      confirmLabel: 'Delete',
    },
  };
  return [...(text === '' ? [] : [copyAction]), senderId === otherAccount.id ? reportAction : deleteAction];
}

interface MessageRowProps {
  row: ConversationRow<DisplayedMessage>;
  otherAccount: AccountSummary;
  isRequest: boolean;
  hasStatus: boolean;
}

export function MessageRow({
  row: { message, hasTimeLabel },
  otherAccount,
  isRequest,
  hasStatus,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const menu = useDisclosure();
  const actions = useMessageActions(message, otherAccount);
  const { id, senderId, text, mediaId, sentAtMs } = message;
  const uploadItem = useUploadState((state) => state.items.get(id));
  const isOwn = senderId !== otherAccount.id;

  return (
    <View testID="message" style={[styles.row, isOwn && styles.ownRow]}>
      {hasTimeLabel && (
        <Text variant="caption" color="textSecondary" style={styles.timeLabel}>
          {formatMessageTime(sentAtMs)}
        </Text>
      )}
      {uploadItem && <UploadingMedia media={uploadItem} onLongPress={menu.onOpen} />}
      {!uploadItem && mediaId !== null && (
        <MessageMedia mediaId={mediaId} isCovered={isRequest} onLongPress={menu.onOpen} />
      )}
      {text !== '' && (
        <Touchable
          aria-label={`${isOwn ? 'You' : otherAccount.displayName}: ${text}`}
          onPress={menu.onOpen}
          onLongPress={menu.onOpen}
          style={[styles.bubble, isOwn && styles.ownBubble]}
        >
          <Text color={isOwn ? 'textOnAccent' : 'text'}>{text}</Text>
        </Touchable>
      )}
      {hasStatus && <MessageStatus message={message} />}
      <ActionSheet {...menu} actions={actions} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs + 2,
  },
  ownRow: { alignItems: 'flex-end' },
  timeLabel: { alignSelf: 'center', paddingVertical: SPACING.sm },
  bubble: {
    maxWidth: '80%',
    minHeight: SIZES.compactControl + SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  ownBubble: { backgroundColor: colors.accent },
}));
