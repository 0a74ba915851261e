import { createHash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { RATE_LIMITS, type RateLimitName } from '@/domain/rateLimits';
import { ApiError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Each window has a counter of its own, which a TTL policy on `expiresAt` deletes afterwards. */
interface Counter {
  name: RateLimitName;
  ref: DocumentReference;
  nowMs: number;
  windowEndMs: number;
}

function getCounter(services: ServerServices, pathPrefix: string, name: RateLimitName): Counter {
  const { windowMs } = RATE_LIMITS[name];
  const nowMs = services.getCurrentTime().getTime();
  const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  return { name, ref: services.firestore.doc(`${pathPrefix}_${windowEndMs}`), nowMs, windowEndMs };
}

function getAccountCounter(services: ServerServices, accountId: string, name: RateLimitName): Counter {
  return getCounter(services, `accounts/${accountId}/rateLimits/${name}`, name);
}

async function incrementCounter({ ref, windowEndMs }: Counter): Promise<void> {
  await ref.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
}

/** Throws if the stored count and `uncountedRequestCount` together exceed the limit. */
async function checkCounter(
  { name, ref, nowMs, windowEndMs }: Counter,
  uncountedRequestCount: number,
): Promise<void> {
  const { maxCount, activity } = RATE_LIMITS[name];
  const storedCount = ((await ref.get()).get('count') as number | undefined) ?? 0;
  if (storedCount + uncountedRequestCount <= maxCount) return;
  throw new ApiError({
    code: 'TOO_MANY_REQUESTS',
    message: `rate limit "${name}" has reached maxCount ${maxCount}`,
    userMessage: `That’s too many ${activity} for now. Try again in ${formatDistanceStrict(windowEndMs, nowMs, { roundingMethod: 'ceil' })}.`,
  });
}

/**
 * A transaction would stall simultaneous requests on its lock. Reading after the increment needs none, and lets
 * no extra request pass.
 */
async function incrementAndCheckCounter(counter: Counter): Promise<void> {
  await incrementCounter(counter);
  await checkCounter(counter, 0);
}

/** Counts one request of an account, and throws once the limit is reached. */
export function countRequest(
  services: ServerServices,
  accountId: string,
  name: Exclude<RateLimitName, 'signUp'>,
): Promise<void> {
  return incrementAndCheckCounter(getAccountCounter(services, accountId, name));
}

export function countSignUp(services: ServerServices, clientAddress: string): Promise<void> {
  const addressHash = createHash('sha256').update(clientAddress).digest('hex');
  return incrementAndCheckCounter(getCounter(services, `rateLimits/${addressHash}`, 'signUp'));
}

/** The app writes a live comment directly, so firestore.rules reads this counter and enforces the limit. */
export function countLiveComment(services: ServerServices, accountId: string): Promise<void> {
  return incrementCounter(getAccountCounter(services, accountId, 'comment'));
}

/** Throws if the account's next comment would exceed the limit. */
export function checkCommentLimit(services: ServerServices, accountId: string): Promise<void> {
  return checkCounter(getAccountCounter(services, accountId, 'comment'), 1);
}
