import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaBadge } from '@/components/media/MediaBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES } from '@/lib/theme/metrics';
import type { LocalMedia } from '@/stores/uploads/localMedia';

/** Lies along the bottom of a photo's tile in Compose. */
export function EditButton({ item, index }: { item: LocalMedia; index: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Edit photo ${index + 1}`}
      onPress={() => navigation.navigate('Editor', { item })}
      style={styles.button}
    >
      <MediaBadge icon="color-wand" label={item.edit ? 'Edited' : 'Edit'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: 2 * SIZES.touchTarget,
    maxWidth: '100%',
    height: SIZES.touchTarget,
  },
});
