import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useServices } from '@/hooks/session/useServices';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { LocalMedia } from '@/stores/uploads/localMedia';

/** The preview of a file in the draft or the queue. An icon shows through if the device cannot decode it. */
export function LocalImage({
  media,
  style,
}: {
  media: LocalMedia;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const uri = useMemo(() => fileStore.getFileUri(media.fileName), [fileStore, media.fileName]);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" color="textSecondary" />
      {uri !== null && (
        <Image
          accessibilityLabel=""
          source={{ uri }}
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
