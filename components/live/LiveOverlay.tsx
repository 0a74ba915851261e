import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LiveComments } from './LiveComments';
import { LivePill } from './LivePill';
import { Avatar } from '@/components/accounts/Avatar';
import { StatusPill } from '@/components/capture/StatusPill';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { BroadcastView } from '@/domain/live/broadcasts';
import type { StreamStatus } from '@/hooks/live/useStream';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatCount, formatNumber } from '@/lib/formatting/numbers';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const STATUS_TEXTS = { connecting: 'Connecting…', reconnecting: 'Reconnecting…' };

interface LiveOverlayProps {
  broadcast: BroadcastView;
  status: StreamStatus;
  closeLabel: string;
  /** A column of buttons below the close button. */
  controls: ReactNode;
}

/** What the host and the viewers see over the picture. */
export function LiveOverlay({ broadcast, status, closeLabel, controls }: LiveOverlayProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { host, title, viewerCount } = broadcast;
  return (
    <>
      <View style={styles.header}>
        <Avatar account={host} size={36} />
        <View style={styles.titles}>
          <Text weight="semibold" numberOfLines={1}>
            {host.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {title}
          </Text>
        </View>
        <LivePill />
        <View accessible role="status" aria-label={formatCount(viewerCount, 'viewer')} style={styles.viewers}>
          <Icon name="eye-outline" size="sm" />
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.2}>
            {formatNumber(viewerCount)}
          </Text>
        </View>
        <IconButton icon="close" label={closeLabel} onPress={navigation.goBack} />
      </View>
      <View style={styles.middle}>
        <View aria-live="polite">{status !== 'connected' && <StatusPill text={STATUS_TEXTS[status]} />}</View>
        <View style={styles.controls}>{controls}</View>
      </View>
      <LiveComments broadcastId={broadcast.id} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  titles: { flex: 1 },
  viewers: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.control,
    backgroundColor: colors.banner,
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.sm },
}));
