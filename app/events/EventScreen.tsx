import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { EventDetails } from '@/components/events/EventDetails';
import { EventSkeleton } from '@/components/events/EventList';
import { EventMenu } from '@/components/events/EventMenu';
import { RsvpBar } from '@/components/events/RsvpBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEventQuery } from '@/hooks/events/useEventQueries';

export function EventScreen({ route }: MemberScreenProps<'Event'>): ReactElement {
  const eventQuery = useEventQuery(route.params.eventId);
  return (
    <Screen>
      <ScreenHeader title="Event" actions={eventQuery.data && <EventMenu event={eventQuery.data} />} />
      <OfflineBanner />
      <QueryBoundary query={eventQuery} loadingView={<EventSkeleton />}>
        {(event) => (
          <>
            <EventDetails event={event} />
            <RsvpBar event={event} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
