import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTile } from './DateTile';
import { EventKindLabel } from './EventKindLabel';
import { Avatar } from '@/components/accounts/Avatar';
import { AudienceBadge } from '@/components/audience/AudienceBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EventView } from '@/domain/events/eventViews';
import { formatLocalDate, formatStopTimes } from '@/lib/events/eventLabels';
import { joinDetails } from '@/lib/formatting/numbers';
import { SIZES, SPACING } from '@/lib/theme/metrics';

export function EventDetails({ event }: { event: EventView }): ReactElement {
  const navigation = useNavigation();
  const { host } = event;
  return (
    <View style={styles.body}>
      <View>
        <EventKindLabel event={event} />
        <Text variant="display" role="heading">
          {event.title}
        </Text>
        <View style={styles.row}>
          <Touchable
            aria-label={`Hosted by ${host.displayName}`}
            onPress={() => navigation.navigate('Profile', { handle: host.handle })}
            style={[styles.row, styles.host]}
          >
            <Avatar account={host} size={24} />
            <Text numberOfLines={1} style={styles.fill}>
              {host.displayName}
            </Text>
          </Touchable>
          <AudienceBadge privacy={event.privacy} />
        </View>
        {event.description !== '' && <Text selectable>{event.description}</Text>}
      </View>
      {event.stops.map((stop, index) => (
        <View key={index} style={styles.row}>
          <DateTile localTime={stop.start} />
          <View style={styles.fill}>
            <Text weight="semibold">{joinDetails(stop.city.name, stop.venue)}</Text>
            <Text variant="footnote" color="textSecondary">
              {joinDetails(formatLocalDate(stop.start, 'EEE d MMM yyyy'), formatStopTimes(stop))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  host: { flex: 1, gap: SPACING.sm, minHeight: SIZES.touchTarget },
  fill: { flex: 1 },
});
