import { createHash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { RATE_LIMITS, type RateLimitName } from '@/domain/rateLimits';
import { ApiError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/**
 * Each window has a counter of its own, which a TTL policy on `expiresAt` deletes afterwards. A transaction would
 * stall simultaneous requests on its lock. Reading after the increment needs none, and lets no extra request pass.
 */
async function incrementCounter(
  services: ServerServices,
  counterPathPrefix: string,
  name: RateLimitName,
): Promise<void> {
  const { maxCount, windowMs, activity } = RATE_LIMITS[name];
  const now = services.getCurrentTime();
  const windowEndMs = (Math.floor(now.getTime() / windowMs) + 1) * windowMs;
  const counterRef = services.firestore.doc(`${counterPathPrefix}_${windowEndMs}`);
  await counterRef.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEndMs) },
    { merge: true },
  );
  if (((await counterRef.get()).get('count') as number) <= maxCount) return;
  throw new ApiError({
    code: 'TOO_MANY_REQUESTS',
    message: `rate limit "${name}" has reached maxCount ${maxCount}`,
    userMessage: `That’s too many ${activity} for now. Try again in ${formatDistanceStrict(windowEndMs, now, { roundingMethod: 'ceil' })}.`,
  });
}

/** Counts one request of an account, and throws once the limit is reached. */
export function countRequest(
  services: ServerServices,
  accountId: string,
  name: Exclude<RateLimitName, 'signUp'>,
): Promise<void> {
  return incrementCounter(services, `accounts/${accountId}/rateLimits/${name}`, name);
}

export function countSignUp(services: ServerServices, clientAddress: string): Promise<void> {
  return incrementCounter(
    services,
    `rateLimits/${createHash('sha256').update(clientAddress).digest('hex')}`,
    'signUp',
  );
}
