import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { EventSummary } from '@/domain/events/eventViews';
import { formatEventKind } from '@/lib/events/eventLabels';

export function EventKindLabel({ event }: { event: EventSummary }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color={event.status === 'cancelled' ? 'danger' : 'accentText'}
      style={styles.label}
    >
      {formatEventKind(event)}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { letterSpacing: 0.6, textTransform: 'uppercase' } });
