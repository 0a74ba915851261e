import type { MediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';

/** This many pages stay loaded on each side of the one in view. */
const LOADED_PAGE_RADIUS = 8;
/** The first pages stay loaded for a jump to the top, and for the cache on the device. */
const LOADED_FIRST_PAGE_COUNT = 3;
const RESTORED_PAGE_RADIUS = 2;

/** What the layout needs of an item whose page is evicted. */
export type MediaStub = Pick<MediaView, 'id' | 'width' | 'height' | 'journalDate'>;
export type MediaEntry = MediaView | MediaStub;

/** An evicted page has `stubs` and no `items`. */
export interface MediaPage extends Page<MediaView> {
  stubs?: MediaStub[];
}

export function isLoadedMedia(entry: MediaStub): entry is MediaView {
  return 'renditions' in entry;
}

export function listEntries({ items, stubs }: MediaPage): MediaEntry[] {
  return stubs ?? items;
}

/** Returns -1 if no page has the item. */
export function findPageIndex(pages: MediaPage[], mediaId: string | undefined): number {
  return pages.findIndex((page) => listEntries(page).some(({ id }) => id === mediaId));
}

/** Returns `pages` itself if there is nothing to evict. */
export function evictDistantPages(pages: MediaPage[], visiblePageIndex: number): MediaPage[] {
  const shouldEvict = (page: MediaPage, index: number): boolean =>
    !page.stubs &&
    index >= LOADED_FIRST_PAGE_COUNT &&
    Math.abs(index - visiblePageIndex) > LOADED_PAGE_RADIUS;
  if (!pages.some(shouldEvict)) return pages;
  return pages.map((page, index) =>
    shouldEvict(page, index)
      ? {
          ...page,
          items: [],
          stubs: page.items.map(({ id, width, height, journalDate }) => ({ id, width, height, journalDate })),
        }
      : page,
  );
}

/** Returns the index of the nearest evicted page that is about to come into view. */
export function findPageToRestore(pages: MediaPage[], visiblePageIndex: number): number | undefined {
  for (let distance = 0; distance <= RESTORED_PAGE_RADIUS; distance += 1) {
    const index = [visiblePageIndex - distance, visiblePageIndex + distance].find((at) => pages[at]?.stubs);
    if (index !== undefined) return index;
  }
  return undefined;
}
