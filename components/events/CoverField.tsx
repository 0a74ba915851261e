import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCover } from './EventCover';
import { Button } from '@/components/ui/Button';
import type { EventSummary } from '@/domain/events/eventViews';
import { RADII } from '@/lib/theme/metrics';
import type { LocalMedia } from '@/stores/uploads/localMedia';

interface CoverFieldProps {
  cover: EventSummary['cover'];
  localCover: LocalMedia | null;
  onPick: () => void;
  onRemove: () => void;
}

export function CoverField({ onPick, onRemove, ...covers }: CoverFieldProps): ReactElement {
  if (!covers.cover && !covers.localCover)
    return <Button label="Add a cover" icon="image-outline" variant="secondary" onPress={onPick} />;
  return (
    <View>
      <View style={styles.frame}>
        <EventCover {...covers} aspectRatio={2.2} />
      </View>
      <View style={styles.actions}>
        <Button label="Change cover" variant="link" onPress={onPick} />
        <Button label="Remove cover" variant="link" onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
