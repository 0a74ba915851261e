export const LINK_PREFIX = 'dayroll://';

export function getJournalLink(handle: string): string {
  return `${LINK_PREFIX}journal/${handle}`;
}

export function getMediaLink(mediaId: string): string {
  return `${LINK_PREFIX}media/${mediaId}`;
}
