import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SignedImage } from '@/components/media/SignedImage';
import { Icon } from '@/components/ui/Icon';
import type { MediaView, RenditionName } from '@/domain/media/mediaViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES } from '@/lib/theme/metrics';

interface AlbumCoverProps {
  cover: MediaView | null;
  rendition?: RenditionName;
  /** Defaults to the size of a list row's picture. */
  style?: StyleProp<ViewStyle>;
}

export function AlbumCover({ cover, rendition = 'thumbnail', style }: AlbumCoverProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.rowPicture]}>
      {cover ? (
        <SignedImage
          file={cover.renditions[rendition]}
          thumbHash={cover.thumbHash}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="albums-outline" size={style ? 'xl' : 'md'} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  rowPicture: { width: SIZES.control, height: SIZES.control, borderRadius: RADII.control },
}));
