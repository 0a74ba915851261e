import { Image } from 'expo-image';
import { type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { MediaKind } from '@/domain/media/mediaSchemas';
import { useLocalPreview } from '@/hooks/media/useLocalPreview';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { LocalMedia } from '@/stores/uploads/localMedia';

const KIND_ICONS: Record<MediaKind, IconName> = {
  photo: 'image-outline',
  strip: 'image-outline',
  video: 'videocam-outline',
  audio: 'mic-outline',
};

/** The preview of a file in the draft or the queue. An icon shows through if the device cannot decode it. */
export function LocalImage({
  media,
  style,
}: {
  media: LocalMedia;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const source = useLocalPreview(media);
  return (
    <View style={[styles.frame, style]}>
      <Icon name={KIND_ICONS[media.kind]} color="textSecondary" />
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={media.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
