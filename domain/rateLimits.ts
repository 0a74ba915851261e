const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

/** Each is far above real use. `signUp` is per network address, and the others are per account. Uploads have none. */
export const RATE_LIMITS = {
  signUp: { maxCount: 200, windowMs: HOUR_MS, activity: 'new accounts from this network' },
  follow: { maxCount: 1000, windowMs: HOUR_MS, activity: 'follows' },
  conversation: { maxCount: 200, windowMs: DAY_MS, activity: 'new conversations' },
  comment: { maxCount: 600, windowMs: HOUR_MS, activity: 'comments' },
  event: { maxCount: 300, windowMs: DAY_MS, activity: 'event changes' },
  broadcast: { maxCount: 100, windowMs: DAY_MS, activity: 'broadcasts' },
  report: { maxCount: 200, windowMs: DAY_MS, activity: 'reports' },
  search: { maxCount: 2000, windowMs: HOUR_MS, activity: 'searches' },
} as const;
export type RateLimitName = keyof typeof RATE_LIMITS;
