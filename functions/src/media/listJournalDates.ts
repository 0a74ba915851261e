import { listMedia } from './listMedia';
import { getPosts } from './mediaDocuments';
import type { JournalFilter } from '@/domain/journal/journalCriteria';
import type { AccessReader } from '@/functions/src/access/AccessReader';

/** Returns the dates in `month` (yyyy-MM), ascending, on which the journal has a matching item for the viewer. */
export async function listJournalDates(
  reader: AccessReader,
  { ownerId, month, kind, keyword }: JournalFilter & { ownerId: string; month: string },
): Promise<string[]> {
  await reader.requireOwnerAccess(ownerId);
  const { docs } = await getPosts(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('journalDate', '>=', `${month}-01`)
    .where('journalDate', '<=', `${month}-31`)
    .orderBy('journalDate')
    .select('journalDate')
    .get();
  const postDates = [...new Set(docs.map((snapshot) => snapshot.get('journalDate') as string))];
  const pages = await Promise.all(
    postDates.map((date) =>
      listMedia(reader, { ownerId, kind, keyword, startDate: date, endDate: date, pageSize: 1 }),
    ),
  );
  return pages.flatMap(({ items }) => items.map(({ journalDate }) => journalDate));
}
