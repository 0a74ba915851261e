import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CoverPhoto } from './EventCover';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EventSummary } from '@/domain/events/eventViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';
import type { LocalMedia } from '@/stores/uploads/localMedia';

interface CoverFieldProps {
  cover: EventSummary['cover'];
  localCover: LocalMedia | null;
  onPick: () => void;
  onRemove: () => void;
}

export function CoverField({ onPick, onRemove, ...covers }: CoverFieldProps): ReactElement {
  const styles = useStyles();
  if (!covers.cover && !covers.localCover) {
    return (
      <Touchable aria-label="Add a cover" onPress={() => onPick()} style={styles.placeholder}>
        <Icon name="image-outline" size="lg" color="accentText" />
        <Text weight="semibold" color="accentText">
          Add a cover
        </Text>
      </Touchable>
    );
  }
  return (
    <View>
      <View style={styles.frame}>
        <CoverPhoto {...covers} />
      </View>
      <View style={styles.actions}>
        <Button label="Change cover" variant="link" onPress={onPick} />
        <Button label="Remove cover" variant="link" onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  frame: { aspectRatio: 2.2, borderRadius: RADII.card, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
