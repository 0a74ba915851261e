import { useState, type ReactElement } from 'react';
import { CalendarSheet } from './CalendarSheet';
import { JournalFilterSheet } from './JournalFilterSheet';
import { JournalList } from './JournalList';
import { JournalToolbar } from './JournalToolbar';
import type { ProfileTabProps } from '@/components/profile/ProfileTabProps';
import { EmptyState } from '@/components/ui/EmptyState';
import type { JournalCriteria } from '@/domain/journal/journalCriteria';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

/** A journal with its calendar and filters. The sheets are outside the list's header, which a new query remounts. */
export function JournalTab(props: ProfileTabProps): ReactElement {
  const [criteria, setCriteria] = useState<JournalCriteria>({});
  const calendarSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const updateCriteria = (changes: JournalCriteria): void => setCriteria({ ...criteria, ...changes });

  return (
    <>
      <JournalList
        {...props}
        criteria={criteria}
        toolbar={
          <JournalToolbar
            criteria={criteria}
            onChange={updateCriteria}
            onOpenCalendar={calendarSheet.onOpen}
            onOpenFilters={filterSheet.onOpen}
          />
        }
        noMatchView={
          <EmptyState
            icon="search-outline"
            title="No posts found"
            message="Try another day, kind or keyword."
            action={{ label: 'Show all posts', variant: 'secondary', onPress: () => setCriteria({}) }}
          />
        }
      />
      <CalendarSheet
        {...calendarSheet}
        ownerId={props.owner.id}
        viewAs={props.viewAs}
        criteria={criteria}
        onSelect={(startDate) => updateCriteria({ startDate })}
      />
      <JournalFilterSheet {...filterSheet} criteria={criteria} onApply={updateCriteria} />
    </>
  );
}
