import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadConversationCount } from '@/hooks/messages/useInbox';
import { useUnreadNotificationCount } from '@/hooks/notifications/useNotifications';
import { SIZES, SPACING } from '@/lib/theme/metrics';

function BadgedButton({
  icon,
  label,
  count,
  onPress,
}: {
  icon: IconName;
  label: string;
  count: number;
  onPress: () => void;
}): ReactElement {
  return (
    <View>
      <IconButton icon={icon} label={count > 0 ? `${label}, ${count} unread` : label} onPress={onPress} />
      <CountBadge count={count} style={styles.badge} />
    </View>
  );
}

export function TimelineActions(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <BadgedButton
        icon="notifications-outline"
        label="Activity"
        count={useUnreadNotificationCount()}
        onPress={() => navigation.navigate('Activity')}
      />
      <BadgedButton
        icon="chatbubble-outline"
        label="Messages"
        count={useUnreadConversationCount()}
        onPress={() => navigation.navigate('Inbox')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: SPACING.xs, left: SIZES.touchTarget / 2 },
});
