import { createHash } from 'node:crypto';
import { formatDistanceStrict } from 'date-fns';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { RATE_LIMITS, type RateLimitName } from '@/domain/rateLimits';
import { ApiError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/**
 * A window starts with its first request. A TTL policy on `expiresAt` deletes the counter afterwards.
 * A transaction would stall simultaneous requests for seconds on its lock. Without one, they can pass the limit together.
 */
async function incrementCounter(
  services: ServerServices,
  counterRef: DocumentReference,
  name: RateLimitName,
): Promise<void> {
  const { maxCount, windowMs, activity } = RATE_LIMITS[name];
  const now = services.getCurrentTime();
  const counter = (await counterRef.get()).data() as { count: number; expiresAt: Timestamp } | undefined;
  if (!counter || counter.expiresAt.toDate() <= now) {
    await counterRef.set({ count: 1, expiresAt: Timestamp.fromMillis(now.getTime() + windowMs) });
    return;
  }
  const { count, expiresAt } = counter;
  if (count >= maxCount) {
    throw new ApiError({
      code: 'TOO_MANY_REQUESTS',
      message: `rate limit "${name}" has reached maxCount ${maxCount}`,
      userMessage: `That’s too many ${activity} for now. Try again in ${formatDistanceStrict(expiresAt.toDate(), now, { roundingMethod: 'ceil' })}.`,
    });
  }
  await counterRef.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
}

/** Counts one request of an account, and throws once the limit is reached. */
export function countRequest(
  services: ServerServices,
  accountId: string,
  name: Exclude<RateLimitName, 'signUp'>,
): Promise<void> {
  return incrementCounter(services, services.firestore.doc(`accounts/${accountId}/rateLimits/${name}`), name);
}

export function countSignUp(services: ServerServices, clientAddress: string): Promise<void> {
  return incrementCounter(
    services,
    services.firestore.doc(`rateLimits/${createHash('sha256').update(clientAddress).digest('hex')}`),
    'signUp',
  );
}
