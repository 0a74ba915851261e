import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { LocalImage } from '@/components/media/LocalImage';
import { MediaTile } from '@/components/media/MediaTile';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMediaQuery } from '@/hooks/media/useMediaQueries';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { fitInside, type Dimensions } from '@/lib/layout/dimensions';
import { getTileAspectRatio } from '@/lib/layout/justifiedRows';
import { RADII, SPACING } from '@/lib/theme/metrics';
import { isUnavailableError } from '@/services/api/apiErrors';
import type { LocalMedia } from '@/stores/uploads/localMedia';

const MAX_SIZE = { width: 240, height: 300 };

function getPictureSize(media: Dimensions): Dimensions {
  return fitInside({ width: getTileAspectRatio(media), height: 1 }, MAX_SIZE);
}

interface PlaceholderProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  onLongPress: () => void;
}

function Placeholder({ icon, label, ...handlers }: PlaceholderProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...handlers} aria-label={label} style={[styles.card, styles.placeholder]}>
      <Icon name={icon} size="lg" color="textSecondary" />
      <Text variant="footnote" color="textSecondary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface MessageMediaProps {
  mediaId: string;
  onLongPress: () => void;
}

/** The reference is checked against its source each time it is shown. */
function ResolvedMedia({ mediaId, onLongPress }: MessageMediaProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const { data, error, refetch } = useMediaQuery(mediaId);

  if (isUnavailableError(error))
    return (
      <Placeholder
        icon="eye-off-outline"
        label="No longer available"
        onPress={onLongPress}
        onLongPress={onLongPress}
      />
    );
  if (!data && error)
    return (
      <Placeholder
        icon="refresh"
        label="This didn’t load. Tap to retry."
        onPress={() => void refetch()}
        onLongPress={onLongPress}
      />
    );
  if (!data)
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.accent}
        style={[styles.card, styles.placeholder]}
      />
    );

  const size = getPictureSize(data.media);
  return (
    <View style={[styles.card, { width: size.width }]}>
      <MediaTile
        media={data.media}
        {...size}
        onPress={() => navigation.navigate('Media', { mediaId })}
        onLongPress={onLongPress}
      />
      {data.media.purpose === 'post' && (
        <View style={styles.credit}>
          <Text variant="footnote" weight="semibold" numberOfLines={1}>
            {data.owner.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            Shared post
          </Text>
        </View>
      )}
    </View>
  );
}

/** With `isCovered`, nothing is loaded until the user taps. */
export function MessageMedia({
  isCovered,
  ...props
}: MessageMediaProps & { isCovered: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  if (!isCovered || isRevealed) return <ResolvedMedia {...props} />;
  return (
    <Placeholder
      icon="eye-outline"
      label="Tap to see the attachment"
      onPress={() => setIsRevealed(true)}
      onLongPress={props.onLongPress}
    />
  );
}

export function UploadingMedia({
  media,
  onLongPress,
}: {
  media: LocalMedia;
  onLongPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label="Attachment, not sent yet"
      onPress={onLongPress}
      onLongPress={onLongPress}
      style={useStyles().card}
    >
      <LocalImage media={media} style={getPictureSize(media)} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.sheet, overflow: 'hidden', backgroundColor: colors.surface },
  placeholder: {
    width: MAX_SIZE.width,
    height: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  credit: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
