export const MAX_SELECTION_INDEX = 999_999_999;

interface JournalPosition {
  journalDate: string;
  uploadedAtMs: number;
  postId: string;
  selectionIndex: number;
  mediaId: string;
}

/** In descending key order, the newest post comes first and its items keep their selection order. */
export function createJournalSortKey(position: JournalPosition): string {
  return [
    position.journalDate,
    String(position.uploadedAtMs).padStart(14, '0'),
    position.postId,
    String(MAX_SELECTION_INDEX - position.selectionIndex).padStart(9, '0'),
    position.mediaId,
  ].join('_');
}

/** Returns a key above every sort key of `journalDate` and below those of later dates. */
export function getDateCursor(journalDate: string): string {
  return `${journalDate}~`;
}

export function getSelectionIndex(sortKey: string): number {
  return MAX_SELECTION_INDEX - Number(sortKey.split('_').at(-2));
}
