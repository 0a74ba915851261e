export const LINK_PREFIX = 'dayroll://';

export const EXPORT_LINK = `${LINK_PREFIX}settings/export`;
export const FOLLOW_REQUESTS_LINK = `${LINK_PREFIX}fans/listRequests`;

export function getJournalLink(handle: string): string {
  return `${LINK_PREFIX}journal/${handle}`;
}

export function getMediaLink(mediaId: string): string {
  return `${LINK_PREFIX}media/${mediaId}`;
}

export function getCommentsLink(mediaId: string): string {
  return `${LINK_PREFIX}comments/${mediaId}`;
}

export function getConversationLink(accountId: string): string {
  return `${LINK_PREFIX}messages/${accountId}`;
}

export function getEventLink(eventId: string): string {
  return `${LINK_PREFIX}events/${eventId}`;
}

export function getBroadcastLink(broadcastId: string): string {
  return `${LINK_PREFIX}live/${broadcastId}`;
}
