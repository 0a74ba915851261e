import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTile } from './DateTile';
import { EventCover } from './EventCover';
import { EventKindLabel } from './EventKindLabel';
import { Avatar } from '@/components/accounts/Avatar';
import { AudienceBadge } from '@/components/audience/AudienceBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EventSummary } from '@/domain/events/eventViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatEventKind, formatLocalDate, formatStopTimes, RSVP_LABELS } from '@/lib/events/eventLabels';
import { joinDetails } from '@/lib/formatting/numbers';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function EventCard({ event }: { event: EventSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, nextStop, host, viewerAnswer } = event;
  const date = formatLocalDate(nextStop.start, 'EEE d MMM yyyy');
  return (
    <Touchable
      aria-label={`${title}, ${formatEventKind(event)}, ${date}, ${nextStop.city.name}`}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={styles.card}
    >
      <EventCover event={event} style={styles.cover} />
      <View style={styles.body}>
        <DateTile localTime={nextStop.start} />
        <View style={styles.details}>
          <EventKindLabel event={event} />
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {joinDetails(nextStop.city.name, formatStopTimes(nextStop))}
          </Text>
          <View style={styles.hostRow}>
            <Avatar account={host} size={20} />
            <Text variant="footnote" numberOfLines={1} style={styles.hostName}>
              {host.displayName}
            </Text>
            {viewerAnswer ? (
              <Text variant="footnote" weight="semibold" color="accentText">
                {RSVP_LABELS[viewerAnswer]}
              </Text>
            ) : (
              <AudienceBadge privacy={event.privacy} />
            )}
          </View>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  cover: { aspectRatio: 2.2 },
  body: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1 },
  hostRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  hostName: { flex: 1 },
}));
