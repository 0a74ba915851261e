import { useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountList } from '@/components/accounts/AccountList';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { RSVP_ANSWERS, type RsvpAnswer } from '@/domain/events/eventSchemas';
import { useEventQuery, useRespondentsQuery } from '@/hooks/events/useEventQueries';
import { RSVP_LABELS } from '@/lib/events/eventLabels';
import { formatNumber } from '@/lib/formatting/numbers';

export function RespondentsScreen({ route }: MemberScreenProps<'Respondents'>): ReactElement {
  const { eventId } = route.params;
  const [answer, setAnswer] = useState<RsvpAnswer>('going');
  const counts = useEventQuery(eventId).data?.answerCounts;
  const labels = { ...RSVP_LABELS };
  if (counts)
    for (const option of RSVP_ANSWERS)
      labels[option] = `${RSVP_LABELS[option]} · ${formatNumber(counts[option])}`;
  return (
    <Screen>
      <ScreenHeader title="Responses" />
      <SegmentedTabs labels={labels} value={answer} onChange={setAnswer} />
      <OfflineBanner />
      <AccountList
        key={answer}
        pagedQuery={useRespondentsQuery(eventId, answer)}
        renderActions={() => null}
        emptyView={
          <EmptyState
            icon="people-outline"
            title="No one yet"
            message={`People who answer “${RSVP_LABELS[answer]}” appear here. Only you see this list.`}
          />
        }
      />
    </Screen>
  );
}
