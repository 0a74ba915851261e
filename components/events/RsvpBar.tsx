import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { RSVP_ANSWERS } from '@/domain/events/eventSchemas';
import type { EventView } from '@/domain/events/eventViews';
import { useRsvpMutation } from '@/hooks/events/useEventMutations';
import { RSVP_LABELS } from '@/lib/events/eventLabels';
import { formatNumber } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

const CLOSED_MESSAGES = { past: 'This event has ended.', cancelled: 'This event was cancelled.' };

/** Pressing the current answer withdraws it. */
export function RsvpBar({ event }: { event: EventView }): ReactElement {
  const navigation = useNavigation();
  const rsvpMutation = useRsvpMutation(event);
  const { status, answerCounts, viewerAnswer, hostDetails } = event;
  return (
    <ScreenFooter>
      {status !== 'upcoming' && (
        <Notice icon="calendar-outline" isError={status === 'cancelled'} message={CLOSED_MESSAGES[status]} />
      )}
      <Text
        variant="footnote"
        color="textSecondary"
        aria-live="polite"
      >{`${formatNumber(answerCounts.going)} going · ${formatNumber(answerCounts.interested)} interested`}</Text>
      {hostDetails && (
        <Button
          label="See who responded"
          variant="secondary"
          onPress={() => navigation.navigate('Respondents', { eventId: event.id })}
        />
      )}
      {!hostDetails && status === 'upcoming' && (
        <View style={styles.answers}>
          {RSVP_ANSWERS.map((answer) => {
            const isChosen = answer === viewerAnswer;
            return (
              <Button
                key={answer}
                label={RSVP_LABELS[answer]}
                accessibilityLabel={isChosen ? `${RSVP_LABELS[answer]}, selected` : undefined}
                icon={isChosen ? 'checkmark' : undefined}
                variant={isChosen ? 'primary' : 'secondary'}
                onPress={() => rsvpMutation.mutate(isChosen ? null : answer)}
                style={styles.answer}
              />
            );
          })}
        </View>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
