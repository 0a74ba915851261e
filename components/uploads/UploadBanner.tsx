import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useUploadSummary, type UploadSummary } from '@/hooks/uploads/useUploadState';
import { formatCount, formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { formatMediaCount } from '@/lib/media/mediaKindLabels';
import { SIZES, SPACING } from '@/lib/theme/metrics';

function getBannerText({
  activeItems,
  failedItems,
  postedCount,
  totalCount,
  isPaused,
}: UploadSummary): string {
  if (activeItems.length === 0) return `${formatCount(failedItems.length, 'item')} could not be posted`;
  return joinDetails(
    isPaused ? 'Paused' : 'Posting',
    `${formatNumber(postedCount)} of ${formatNumber(totalCount)} done`,
    failedItems.length > 0 && `${formatNumber(failedItems.length)} failed`,
  );
}

/** The strip under a tab's top bar: the offline state, or else the queue's progress. */
export function UploadBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const summary = useUploadSummary();
  const { activeItems, postedCount, totalCount } = summary;

  if (isOffline) {
    return (
      <OfflineBanner
        detail={
          activeItems.length > 0 ? `${formatMediaCount(activeItems)} will post when you reconnect` : undefined
        }
      />
    );
  }
  if (postedCount === totalCount) return null;
  const hasOnlyFailures = activeItems.length === 0;
  const text = getBannerText(summary);
  return (
    <Touchable
      aria-label={`Uploads: ${text}`}
      onPress={() => navigation.navigate('Uploads')}
      style={[styles.banner, hasOnlyFailures && styles.failedBanner]}
    >
      <Icon
        name={hasOnlyFailures ? 'alert-circle-outline' : 'cloud-upload-outline'}
        color={hasOnlyFailures ? 'danger' : 'accentText'}
      />
      <Text variant="footnote" weight="medium" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-forward" size="sm" color="textSecondary" />
      <View style={[styles.progress, { width: `${(100 * postedCount) / totalCount}%` }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.accentSurface,
  },
  failedBanner: { backgroundColor: colors.dangerSurface },
  text: { flex: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: colors.accent },
}));
