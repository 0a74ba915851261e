import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getEvents, type EventDocument } from './eventDocuments';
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

interface EventPageOptions {
  cursor: string | null | undefined;
  shouldOmitCancelled?: boolean;
}

/** Reads one page of events in list order: upcoming events, soonest first, and then past events, latest first. */
export class EventPageReader {
  private readonly nowMs: number;
  private readonly cursorRank: number;

  constructor(
    private readonly reader: AccessReader,
    private readonly options: EventPageOptions,
  ) {
    this.nowMs = reader.services.getCurrentTime().getTime();
    this.cursorRank = Number.parseInt(options.cursor ?? '0', 10);
  }

  isUpcoming({ endsAtMs }: EventDocument): boolean {
    return endsAtMs > this.nowMs;
  }

  /** A tour's position changes as its stops pass, so no index orders the events in progress, and all are read. */
  async readUpcomingEvents(ownerIds: string[]): Promise<EventDocument[]> {
    const events = getEvents(this.reader.services.firestore).where('ownerId', 'in', ownerIds);
    const minStartMs = Math.max(this.nowMs + 1, this.cursorRank - UPCOMING_RANK_BASE);
    const [inProgress, notStarted] = await Promise.all([
      events.where('endsAtMs', '>', this.nowMs).where('startsAtMs', '<=', this.nowMs).get(),
      this.readUntilPageIsFull(events.where('startsAtMs', '>=', minStartMs).orderBy('startsAtMs')),
    ]);
    return [...inProgress.docs.map((snapshot) => snapshot.data()), ...notStarted];
  }

  readPastEvents(ownerId: string): Promise<EventDocument[]> {
    return this.readUntilPageIsFull(
      getEvents(this.reader.services.firestore)
        .where('ownerId', '==', ownerId)
        .where('endsAtMs', '<=', Math.min(this.nowMs, PAST_RANK_BASE - this.cursorRank))
        .orderBy('endsAtMs', 'desc')
        .orderBy('__name__', 'asc'),
    );
  }

  async createPage(candidates: EventDocument[]): Promise<Page<EventSummary>> {
    const events = (await this.filterListedEvents(candidates))
      .sort((first, second) => (this.getOrderKey(first) < this.getOrderKey(second) ? -1 : 1))
      .slice(0, EVENT_PAGE_SIZE);
    const lastEvent = events[EVENT_PAGE_SIZE - 1];
    return {
      items: await Promise.all(events.map((event) => createEventSummary(this.reader, event))),
      nextCursor: lastEvent ? this.getOrderKey(lastEvent) : null,
    };
  }

  private getOrderKey(event: EventDocument): string {
    const rank = this.isUpcoming(event)
      ? UPCOMING_RANK_BASE + getNextStop(event, this.nowMs).startsAtMs
      : PAST_RANK_BASE - event.endsAtMs;
    return `${String(rank).padStart(16, '0')}_${event.id}`;
  }

  /** Keeps the events that follow the cursor and that the viewer may see. */
  private async filterListedEvents(events: EventDocument[]): Promise<EventDocument[]> {
    const { cursor, shouldOmitCancelled } = this.options;
    const remaining = events.filter(
      (event) => this.getOrderKey(event) > (cursor ?? '') && !(shouldOmitCancelled && event.isCancelled),
    );
    const decisions = await Promise.all(remaining.map((event) => this.reader.canViewContent(event)));
    return remaining.filter((_, index) => decisions[index]);
  }

  /** `query` must be in list order. */
  private async readUntilPageIsFull(query: Query<EventDocument>): Promise<EventDocument[]> {
    const events: EventDocument[] = [];
    let lastSnapshot: QueryDocumentSnapshot<EventDocument> | undefined;
    do {
      const { docs } = await (lastSnapshot ? query.startAfter(lastSnapshot) : query)
        .limit(EVENT_PAGE_SIZE)
        .get();
      events.push(...(await this.filterListedEvents(docs.map((snapshot) => snapshot.data()))));
      lastSnapshot = docs[EVENT_PAGE_SIZE - 1];
    } while (lastSnapshot && events.length < EVENT_PAGE_SIZE);
    return events;
  }
}
