import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { SignedImage } from '@/components/media/SignedImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { NOTIFICATION_TYPES, type NotificationView } from '@/domain/notifications/notifications';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

/** Without it, a right-to-left name would set the direction of the whole sentence. */
const LEFT_TO_RIGHT_MARK = '\u200E';

export function NotificationRow({ notification }: { notification: NotificationView }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const { type, actor, detail, thumbnail, link, createdAtMs, isUnread } = notification;
  return (
    <Touchable onPress={() => openLink(link)} style={styles.row}>
      {isUnread && <View style={styles.unreadDot} />}
      <Avatar account={actor} size={SIZES.touchTarget} />
      <View style={styles.texts}>
        <Text variant="callout" numberOfLines={3}>
          {LEFT_TO_RIGHT_MARK}
          <Text variant="callout" weight="semibold">
            {actor.displayName}
          </Text>
          {` ${NOTIFICATION_TYPES[type].text}${detail ? `: ${detail}` : ''}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${isUnread ? 'New · ' : ''}${formatTimeAgo(createdAtMs)}`}
        </Text>
      </View>
      {thumbnail && <SignedImage file={thumbnail} contentFit="cover" style={styles.thumbnail} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  unreadDot: {
    position: 'absolute',
    left: SPACING.xs,
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1 },
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
