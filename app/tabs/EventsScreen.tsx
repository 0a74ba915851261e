import { useState, type ReactElement } from 'react';
import { EventList } from '@/components/events/EventList';
import { useNewEventAction } from '@/components/events/useNewEventAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Text } from '@/components/ui/Text';
import type { EventListName } from '@/domain/events/eventSchemas';
import { useEventListQuery } from '@/hooks/events/useEventQueries';

const LIST_LABELS: Record<EventListName, string> = {
  upcoming: 'Upcoming',
  responded: 'Responses',
  hosting: 'Hosting',
  past: 'Past',
};

const EMPTY_TEXTS: Record<EventListName, { title: string; message: string }> = {
  upcoming: { title: 'Nothing coming up', message: 'Events from the accounts you’re a fan of appear here.' },
  responded: { title: 'No responses yet', message: 'Upcoming events that you answer appear here.' },
  hosting: { title: 'Host something', message: 'Plan a birthday, a show or a whole tour.' },
  past: { title: 'No past events', message: 'Events that you hosted or answered stay here once they end.' },
};

export function EventsScreen(): ReactElement {
  const [listName, setListName] = useState<EventListName>('upcoming');
  const newEventAction = useNewEventAction();

  function createEvent(): void {
    // The new event is listed there when the member returns.
    setListName('hosting');
    newEventAction.onPress();
  }

  return (
    <Screen isTab>
      <TopBar
        title={
          <Text variant="title" role="heading">
            Events
          </Text>
        }
        actions={<IconButton icon="add" label="Create an event" onPress={createEvent} />}
      />
      <SegmentedTabs labels={LIST_LABELS} value={listName} onChange={setListName} />
      <OfflineBanner />
      <EventList
        key={listName}
        pagedQuery={useEventListQuery(listName)}
        emptyView={
          <EmptyState
            icon="calendar-outline"
            {...EMPTY_TEXTS[listName]}
            action={{ ...newEventAction, onPress: createEvent }}
          />
        }
      />
    </Screen>
  );
}
