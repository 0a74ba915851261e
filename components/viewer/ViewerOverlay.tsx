import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoDetailsRow } from './PhotoDetailsRow';
import { PlaybackControls } from './PlaybackControls';
import { RenderStateNotice } from './RenderStateNotice';
import { ViewerMenu } from './ViewerMenu';
import { AccountRow } from '@/components/accounts/AccountRow';
import { AudienceBadge } from '@/components/audience/AudienceBadge';
import { ViewerEngagementBar } from '@/components/engagement/ViewerEngagementBar';
import { MediaCaption } from '@/components/media/MediaCaption';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { MediaView } from '@/domain/media/mediaViews';
import { useColors } from '@/hooks/ui/useTheme';
import type { Playback } from '@/hooks/viewer/usePlayback';
import { formatTimeAgo } from '@/lib/formatting/dates';
import { joinDetails } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

const MAX_CAPTION_HEIGHT = 240;

interface ViewerOverlayProps {
  media: MediaView;
  owner: AccountSummary;
  playback: Playback | null;
  positionLabel: string;
  onClose: () => void;
}

/** The controls and details above and below the picture. */
export function ViewerOverlay({
  media,
  owner,
  playback,
  positionLabel,
  onClose,
}: ViewerOverlayProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { mediaOverlay, mediaBackground, transparent } = useColors();
  const isLocationPrivate = media.ownerDetails?.isLocationShown === false && media.locationName !== '';

  return (
    <>
      <LinearGradient
        colors={[mediaOverlay, transparent]}
        style={[styles.topBar, { paddingTop: insets.top + SPACING.xs }]}
      >
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Text variant="callout">{positionLabel}</Text>
        <ViewerMenu media={media} />
      </LinearGradient>
      <LinearGradient
        colors={[transparent, mediaOverlay, mediaBackground]}
        locations={[0, 0.1, 0.45]}
        style={[styles.details, { paddingBottom: insets.bottom + SPACING.xs }]}
      >
        <RenderStateNotice media={media} />
        {playback && <PlaybackControls key={media.id} {...playback} />}
        <AccountRow
          account={owner}
          avatarShape="square"
          detail={joinDetails(
            isLocationPrivate ? `${media.locationName} (only you)` : media.locationName,
            formatTimeAgo(media.uploadedAtMs),
          )}
          onPress={() => navigation.navigate('Profile', { handle: owner.handle })}
        >
          <AudienceBadge privacy={media.privacy} />
        </AccountRow>
        <View style={styles.caption}>
          <MediaCaption media={media} maxHeight={MAX_CAPTION_HEIGHT} />
        </View>
        <PhotoDetailsRow media={media} />
        <ViewerEngagementBar media={media} owner={owner} />
      </LinearGradient>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  details: { paddingTop: SPACING.xl },
  caption: { paddingHorizontal: SPACING.lg },
});
