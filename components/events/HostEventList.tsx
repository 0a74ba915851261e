import type { ReactElement } from 'react';
import { EventList } from './EventList';
import { useNewEventAction } from './useNewEventAction';
import type { ProfileTabProps } from '@/components/profile/ProfileTabProps';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHostEventsQuery } from '@/hooks/events/useEventQueries';
import { useSession } from '@/hooks/session/useSession';

/** A profile's Events tab. */
export function HostEventList({ owner, viewAs, ...listProps }: ProfileTabProps): ReactElement {
  const isOwner = useSession().accountId === owner.id && !viewAs;
  const newEventAction = useNewEventAction();
  return (
    <EventList
      {...listProps}
      pagedQuery={useHostEventsQuery(owner.id, viewAs)}
      emptyView={
        <EmptyState
          icon="calendar-outline"
          title={isOwner ? 'Bring people together' : 'No events to see'}
          message={
            isOwner
              ? 'Plan a birthday, a show or a whole tour.'
              : `Events that ${owner.displayName} shares with you appear here.`
          }
          action={isOwner ? newEventAction : undefined}
        />
      }
    />
  );
}
