import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getEvents, type EventDocument, type EventEntry, type EventTimes } from './eventDocuments';
import { createEventSummary, getNextStop } from './eventViews';
import type { EventSummary } from '@/domain/events/eventViews';
import { EVENT_PAGE_SIZE } from '@/domain/limits';
import type { Page } from '@/domain/pagination';
import type { AccessReader } from '@/functions/src/access/AccessReader';

export const EVENT_CURSOR_PATTERN = /^\d{16}_[A-Za-z0-9-]{1,128}$/;

/** An upcoming event's rank is this plus its next stop's start. */
const UPCOMING_RANK_BASE = 10 ** 15;
/** A past event's rank is this minus its end. */
const PAST_RANK_BASE = 3 * 10 ** 15;

/** Each query returns events, or entries that refer to events. */
interface EventSources {
  upcoming?: Query<EventTimes>[];
  past?: Query<EventTimes>[];
  /** A condition beyond visibility. */
  isListed?: (event: EventDocument) => Promise<boolean>;
}

/** Reads one page of events in list order: upcoming events, soonest first, and then past events, latest first. */
export class EventPageReader {
  private readonly nowMs: number;
  private readonly cursorRank: number;

  constructor(
    private readonly reader: AccessReader,
    private readonly cursor: string | null | undefined,
    private readonly sources: EventSources,
  ) {
    this.nowMs = reader.services.getCurrentTime().getTime();
    this.cursorRank = Number.parseInt(cursor ?? '0', 10);
  }

  async readPage(): Promise<Page<EventSummary>> {
    const { upcoming = [], past = [] } = this.sources;
    const eventLists = await Promise.all([
      ...upcoming.map((query) => this.readUpcomingEvents(query)),
      ...past.map((query) => this.readPastEvents(query)),
    ]);
    const events = eventLists
      .flat()
      .sort((first, second) => (this.getOrderKey(first) < this.getOrderKey(second) ? -1 : 1))
      .slice(0, EVENT_PAGE_SIZE);
    const lastEvent = events[EVENT_PAGE_SIZE - 1];
    return {
      items: await Promise.all(events.map((event) => createEventSummary(this.reader, event))),
      nextCursor: lastEvent ? this.getOrderKey(lastEvent) : null,
    };
  }

  /** A tour's position changes as its stops pass, so no index orders the events in progress, and all are read. */
  private async readUpcomingEvents(query: Query<EventTimes>): Promise<EventDocument[]> {
    const minStartMs = Math.max(this.nowMs + 1, this.cursorRank - UPCOMING_RANK_BASE);
    const [inProgress, notStarted] = await Promise.all([
      query.where('endsAtMs', '>', this.nowMs).where('startsAtMs', '<=', this.nowMs).get(),
      this.readUntilPageIsFull(query.where('startsAtMs', '>=', minStartMs).orderBy('startsAtMs')),
    ]);
    return [...(await this.readListedEvents(inProgress.docs)), ...notStarted];
  }

  private readPastEvents(query: Query<EventTimes>): Promise<EventDocument[]> {
    return this.readUntilPageIsFull(
      query
        .where('endsAtMs', '<=', Math.min(this.nowMs, PAST_RANK_BASE - this.cursorRank))
        .orderBy('endsAtMs', 'desc')
        .orderBy('__name__', 'asc'),
    );
  }

  private getOrderKey(event: EventDocument): string {
    const rank =
      event.endsAtMs > this.nowMs
        ? UPCOMING_RANK_BASE + getNextStop(event, this.nowMs).startsAtMs
        : PAST_RANK_BASE - event.endsAtMs;
    return `${String(rank).padStart(16, '0')}_${event.id}`;
  }

  /** Returns the event if it follows the cursor and the viewer may see it. */
  private async readListedEvent(snapshot: QueryDocumentSnapshot<EventTimes>): Promise<EventDocument | null> {
    const { reader, cursor, sources } = this;
    const document = reader.keepDocument(snapshot) as EventDocument | EventEntry;
    const eventId = 'eventId' in document ? document.eventId : document.id;
    const event = await reader.readDocument(getEvents(reader.services.firestore).doc(eventId));
    if (!event || this.getOrderKey(event) <= (cursor ?? '')) return null;
    const isListed = (await reader.canViewContent(event)) && ((await sources.isListed?.(event)) ?? true);
    return isListed ? event : null;
  }

  private async readListedEvents(snapshots: QueryDocumentSnapshot<EventTimes>[]): Promise<EventDocument[]> {
    const events = await Promise.all(snapshots.map((snapshot) => this.readListedEvent(snapshot)));
    return events.filter((event) => event !== null);
  }

  /** `query` must be in list order. */
  private async readUntilPageIsFull(query: Query<EventTimes>): Promise<EventDocument[]> {
    const events: EventDocument[] = [];
    let lastSnapshot: QueryDocumentSnapshot<EventTimes> | undefined;
    do {
      const { docs } = await (lastSnapshot ? query.startAfter(lastSnapshot) : query)
        .limit(EVENT_PAGE_SIZE)
        .get();
      events.push(...(await this.readListedEvents(docs)));
      lastSnapshot = docs[EVENT_PAGE_SIZE - 1];
    } while (lastSnapshot && events.length < EVENT_PAGE_SIZE);
    return events;
  }
}
