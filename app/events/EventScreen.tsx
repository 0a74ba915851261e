import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { EventPage } from '@/components/events/EventPage';
import { EventPageSkeleton } from '@/components/events/EventPageSkeleton';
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
      <ScreenHeader title="Event" />
      <OfflineBanner />
      <QueryFallback query={eventQuery} loadingView={<EventPageSkeleton />} />
    </Screen>
  );
}
