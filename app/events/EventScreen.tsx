import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { EventSkeleton } from '@/components/events/EventList';
import { EventPage } from '@/components/events/EventPage';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEventQuery } from '@/hooks/events/useEventQueries';

export function EventScreen({ route }: MemberScreenProps<'Event'>): ReactElement {
  const eventQuery = useEventQuery(route.params.eventId);
  if (eventQuery.data) return <EventPage event={eventQuery.data} />;
  return (
    <Screen>
      <ScreenHeader />
      <OfflineBanner />
      <QueryFallback query={eventQuery} loadingView={<EventSkeleton />} />
    </Screen>
  );
}
