export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_PHOTO_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_PIXELS = 250_000_000;
/** An export holds two bitmaps. At this edge and 4:3, each takes 108 MB. */
export const MAX_EDITED_EDGE = 6000;

export const MAX_RECORDING_BYTES = 2000 * BYTES_PER_MEGABYTE;
export const MAX_RECORDING_SEC = 600;
/** Containers round a recording's length up to a whole frame or packet. */
export const RECORDING_TOLERANCE_SEC = 1;
export const MAX_VIDEO_PIXELS = 4096 * 2304;
/** S3 requires at least 5 MiB. */
export const UPLOAD_PART_BYTES = 8 * BYTES_PER_MEGABYTE;

export const MAX_WATERMARK_LENGTH = 60;
export const MAX_OVERLAY_TEXT_LENGTH = 200;

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 300;
export const MAX_WEBSITE_LENGTH = 200;

export const MAX_CAPTION_LENGTH = 2200;
export const MAX_ALT_TEXT_LENGTH = 1000;
export const MAX_KEYWORD_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 50;
export const MAX_LOCATION_NAME_LENGTH = 100;

export const MAX_AUDIENCE_CIRCLES = 20;
export const MAX_AUDIENCE_ACCOUNTS = 200;

export const MAX_ALBUM_TITLE_LENGTH = 80;
export const MAX_REORDERED_ALBUMS = 400;
export const MAX_SELECTION_SIZE = 200;

export const MAX_CIRCLE_NAME_LENGTH = 40;
export const MAX_CIRCLE_COUNT = 100;
export const MAX_CIRCLE_MEMBERS = 5000;
export const MAX_CIRCLES_PER_MEMBER = 25;

export const MAX_CONCURRENT_UPLOADS = 4;
export const MAX_UPLOAD_FAILURES = 3;
export const MAX_STATUS_BATCH_SIZE = 30;

export const SIGNED_URL_LIFETIME_SEC = 15 * 60;
export const DELETED_MEDIA_RETENTION_DAYS = 30;

export const TIMELINE_PAGE_SIZE = 20;
/** With three, a page of the costliest cards stays under 200 reads. */
export const TIMELINE_PREVIEW_COUNT = 3;
export const MEDIA_PAGE_SIZE = 60;
export const ALBUM_PAGE_SIZE = 24;
export const ACCOUNT_PAGE_SIZE = 20;

export const MAX_SEARCH_LENGTH = 200;
export const MAX_SEARCH_WORDS = 10;
export const MAX_SEARCH_RADIUS_KM = 500;
export const MAX_INDEXED_MEDIA_KEYWORDS = 1000;
export const SEARCH_PREVIEW_COUNT = 3;

export const MAX_COMMENT_LENGTH = 2200;
export const MAX_MESSAGE_LENGTH = 2200;
export const MAX_REPORT_NOTE_LENGTH = 1000;
export const COMMENT_PAGE_SIZE = 30;
export const MESSAGE_PAGE_SIZE = 40;
export const NOTIFICATION_PAGE_SIZE = 20;
export const MAX_BADGE_COUNT = 9;

export const MAX_EVENT_TITLE_LENGTH = 100;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2200;
export const MIN_TOUR_STOPS = 2;
export const MAX_EVENT_STOPS = 200;
export const EVENT_PAGE_SIZE = 20;

export const MAX_BROADCAST_TITLE_LENGTH = 80;
export const MAX_BROADCAST_HOURS = 2;
export const RECENT_LIVE_COMMENT_COUNT = 50;
export const MAX_LIVE_COMMENT_LENGTH = 300;
export const BROADCAST_TIMEOUT_SEC = 60;
export const STREAM_TOKEN_LIFETIME_SEC = 60;
/** Leaves the periodic job an hour to delete a recording within 24 hours. */
export const BROADCAST_RETENTION_HOURS = 23;

export const IDLE_UPLOAD_RETENTION_DAYS = 30;
export const EXPORT_RETENTION_DAYS = 7;
export const MAX_ARCHIVE_BYTES = 1000 * BYTES_PER_MEGABYTE;
export const MAX_ARCHIVE_ITEMS = 250;
