import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Page } from '@/domain/pagination';

interface PageOptions<Document, Item> {
  /** Ordered by a unique `sortKey` field. */
  query: Query<Document>;
  cursor: string | null | undefined;
  pageSize: number;
  /** Returns null for a document that the viewer must not see. */
  createItem: (snapshot: QueryDocumentSnapshot<Document>) => Promise<Item | null>;
}

const MIN_REFILL_SIZE = 20;

/**
 * Reads until the page is full or the query ends. The cursor is always the `sortKey` of a returned item,
 * so neither it nor the page's length tells anything about a hidden document.
 */
export async function readPage<Document extends { sortKey: string }, Item>({
  query,
  cursor,
  pageSize,
  createItem,
}: PageOptions<Document, Item>): Promise<Page<Item>> {
  const entries: { item: Item; sortKey: string }[] = [];
  let scanCursor = cursor;
  let batchSize = pageSize;

  while (entries.length < pageSize) {
    const { docs } = await (scanCursor ? query.startAfter(scanCursor) : query).limit(batchSize).get();
    const items = await Promise.all(docs.map(createItem));
    docs.forEach((snapshot, index) => {
      const item = items[index];
      scanCursor = snapshot.data().sortKey;
      if (item !== null && item !== undefined) entries.push({ item, sortKey: scanCursor });
    });
    if (docs.length < batchSize) break;
    batchSize = Math.max(pageSize, MIN_REFILL_SIZE);
  }

  return {
    items: entries.slice(0, pageSize).map((entry) => entry.item),
    nextCursor: entries[pageSize - 1]?.sortKey ?? null,
  };
}
