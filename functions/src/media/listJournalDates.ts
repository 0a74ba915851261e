import { getPosts } from './mediaDocuments';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { readVisibleGroups } from '@/functions/src/access/accessGroups';

/** Returns the dates in `month` (yyyy-MM), ascending, that have an item whose audience admits the viewer. */
export async function listJournalDates(
  reader: AccessReader,
  { ownerId, month }: { ownerId: string; month: string },
): Promise<string[]> {
  await reader.requireOwnerAccess(ownerId);
  const { docs } = await getPosts(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('journalDate', '>=', `${month}-01`)
    .where('journalDate', '<=', `${month}-31`)
    .orderBy('journalDate')
    .get();
  const dates = await Promise.all(
    docs.map(async (snapshot) => {
      const { journalDate, accessGroups } = snapshot.data();
      return (await readVisibleGroups(reader, ownerId, accessGroups)).mediaCount > 0 ? [journalDate] : [];
    }),
  );
  return [...new Set(dates.flat())];
}
