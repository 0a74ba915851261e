import { CONTENT_OPERATIONS } from './contentOperations';
import { EVENT_OPERATIONS } from './eventOperations';
import { RELATIONSHIP_OPERATIONS } from './relationshipOperations';
import { SOCIAL_OPERATIONS } from './socialOperations';

/**
 * `run({ model, random })` calls the API, makes the same change to the model, and returns its arguments for the
 * failure log, or null if it does not apply. It runs `setupCount` times first, `readySetupCount` times once
 * the first media is ready, then at random by `weight`.
 */
export const OPERATIONS = [
  ...RELATIONSHIP_OPERATIONS,
  ...CONTENT_OPERATIONS,
  ...SOCIAL_OPERATIONS,
  ...EVENT_OPERATIONS,
];

export const WEIGHTED_OPERATIONS = OPERATIONS.flatMap((operation) => Array(operation.weight).fill(operation));
