import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NOTIFICATION_ICONS } from './notificationIcons';
import { Avatar } from '@/components/accounts/Avatar';
import { SignedImage } from '@/components/media/SignedImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  hasActorName,
  NOTIFICATION_TYPES,
  type NotificationView,
} from '@/domain/notifications/notifications';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

/** Without it, a right-to-left name would set the direction of the whole sentence. */
const LEFT_TO_RIGHT_MARK = '\u200E';
const BADGE_SIZE = 24;

function NotificationPicture({ type, actor }: Pick<NotificationView, 'type' | 'actor'>): ReactElement {
  const styles = useStyles();
  const icon = NOTIFICATION_ICONS[NOTIFICATION_TYPES[type].category];
  if (!hasActorName(type)) {
    return (
      <View style={styles.iconDisc}>
        <Icon name={`${icon}-outline`} color="accentText" />
      </View>
    );
  }
  return (
    <View>
      <Avatar account={actor} size={SIZES.touchTarget} />
      <View style={styles.badge}>
        <Icon name={icon} size="xs" color="textOnAccent" />
      </View>
    </View>
  );
}

export function NotificationRow({ notification }: { notification: NotificationView }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const { type, actor, detail, thumbnail, link, createdAtMs } = notification;
  return (
    <Touchable onPress={() => openLink(link)} style={styles.row}>
      <NotificationPicture type={type} actor={actor} />
      <View style={styles.texts}>
        <Text variant="callout" numberOfLines={3}>
          {LEFT_TO_RIGHT_MARK}
          {hasActorName(type) && <Text variant="callout" weight="semibold">{`${actor.displayName} `}</Text>}
          {`${NOTIFICATION_TYPES[type].text}${detail ? `: ${detail}` : ''}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTimeAgo(createdAtMs)}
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
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  iconDisc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSurface,
  },
  badge: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: -SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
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
