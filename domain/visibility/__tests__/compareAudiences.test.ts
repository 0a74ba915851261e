import fc from 'fast-check';
import {
  audienceSchema,
  createAudience,
  mediaAudienceSchema,
  PRIVACY_LEVELS,
} from '@/domain/visibility/audience';
import { canViewContent } from '@/domain/visibility/canViewContent';
import { canWidenAccess } from '@/domain/visibility/compareAudiences';

const circleIds = fc.subarray(['c1', 'c2']);
const createAudienceArbitrary = (levels, schema) =>
  fc
    .record({ privacy: fc.constantFrom(...levels), circleIds, accountIds: fc.subarray(['a', 'b']) })
    .map((value) => schema.parse(value));
const content = fc.record({
  ownerId: fc.constant('owner'),
  audience: createAudienceArbitrary([...PRIVACY_LEVELS, 'inherit'], mediaAudienceSchema),
  albumAudience: fc.option(createAudienceArbitrary(PRIVACY_LEVELS, audienceSchema)),
});
const viewer = fc.record({
  id: fc.constantFrom('a', 'b'),
  relationship: fc.record({
    isFollower: fc.boolean(),
    isFollowee: fc.boolean(),
    isBlocked: fc.constant(false),
    circleIds,
  }),
});

test('reports every change that gives some viewer access', () => {
  fc.assert(
    fc.property(content, content, viewer, (previous, next, someViewer) => {
      const hasGainedAccess = !canViewContent(someViewer, previous) && canViewContent(someViewer, next);
      return !hasGainedAccess || canWidenAccess(previous, next);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test.each([
  ['fans', 'friends'],
  ['friends', 'friends'],
  ['public', 'circle'],
  ['circle', 'private'],
])('does not report a move from a %s album to a %s album', (previousPrivacy, nextPrivacy) => {
  const createContent = (privacy) => ({
    audience: createAudience('inherit'),
    albumAudience: createAudience(privacy),
  });

  expect(canWidenAccess(createContent(previousPrivacy), createContent(nextPrivacy))).toBe(false);
});
