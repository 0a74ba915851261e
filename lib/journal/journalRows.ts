import type { Dimensions } from '@/lib/layout/dimensions';
import { createJustifiedRows, type JustifiedRow } from '@/lib/layout/justifiedRows';

interface DatedItem extends Dimensions {
  id: string;
  journalDate: string;
}

type JournalRow<Item> =
  /** `itemCount` is null while more of the day is still to be loaded. */
  | { type: 'day'; key: string; journalDate: string; itemCount: number | null }
  | { type: 'media'; key: string; row: JustifiedRow<Item> };

/** Flattens items, newest day first, into day headings and justified rows. */
export function createJournalRows<Item extends DatedItem>(
  items: Item[],
  rowWidth: number,
  hasMoreItems: boolean,
): JournalRow<Item>[] {
  const itemsByDate = new Map<string, Item[]>();
  for (const item of items) {
    const dayItems = itemsByDate.get(item.journalDate) ?? [];
    dayItems.push(item);
    itemsByDate.set(item.journalDate, dayItems);
  }

  const incompleteDate = hasMoreItems ? items.at(-1)?.journalDate : undefined;
  return [...itemsByDate].flatMap(([journalDate, dayItems]): JournalRow<Item>[] => [
    {
      type: 'day',
      key: journalDate,
      journalDate,
      itemCount: journalDate === incompleteDate ? null : dayItems.length,
    },
    ...createJustifiedRows(dayItems, rowWidth).map((row) => ({
      type: 'media' as const,
      key: `${row.tiles[0]?.item.id}`,
      row,
    })),
  ]);
}
