import * as fc from 'fast-check';
import { getStricterAudience, PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { getAudienceKeys, getViewerKeys } from '@/domain/visibility/audienceKeys';
import { canViewContent } from '@/domain/visibility/canViewContent';
import { createViewer, NO_RELATIONSHIP } from '@/domain/visibility/relationship';

const RELATIONSHIPS = {
  owner: {},
  stranger: {},
  follower: { isFollower: true },
  followee: { isFollowee: true },
  friend: { isFollower: true, isFollowee: true },
  circleMember: { circleIds: ['active'] },
  deletedCircleMember: { circleIds: ['deleted'] },
  listed: {},
  blocked: { isBlocked: true, isFollower: true, isFollowee: true, circleIds: ['active'] },
};

function createGrantedAudience(privacy) {
  return { privacy, circleIds: ['active', 'deleted'], accountIds: ['listed', 'blocked'] };
}

function listViewers(privacy, albumPrivacy?) {
  const content = {
    ownerId: 'owner',
    audience: createGrantedAudience(privacy),
    albumAudience: albumPrivacy && createGrantedAudience(albumPrivacy),
  };
  return Object.keys(RELATIONSHIPS).filter((id) =>
    canViewContent(createViewer(id, { ...NO_RELATIONSHIP, ...RELATIONSHIPS[id] }, ['active']), content),
  );
}

test.each([
  [
    'public',
    ['owner', 'stranger', 'follower', 'followee', 'friend', 'circleMember', 'deletedCircleMember', 'listed'],
  ],
  ['fans', ['owner', 'follower', 'friend']],
  ['friends', ['owner', 'friend']],
  ['circle', ['owner', 'circleMember']],
  ['individuals', ['owner', 'listed']],
  ['private', ['owner']],
  ['inherit', ['owner']],
])('%s content outside an album admits %j', (privacy, expectedViewers) => {
  expect(listViewers(privacy)).toEqual(expectedViewers);
});

test.each([
  ['inherit', 'fans', ['owner', 'follower', 'friend']],
  ['public', 'friends', ['owner', 'friend']],
  ['private', 'public', ['owner']],
  ['circle', 'friends', ['owner']],
])('%s content in a %s album admits %j', (privacy, albumPrivacy, expectedViewers) => {
  expect(listViewers(privacy, albumPrivacy)).toEqual(expectedViewers);
});

test('the index keys never hide content that a viewer may see', () => {
  const circleIds = fc.subarray(['a', 'b']);
  const createAudiences = (levels) =>
    fc.record({
      privacy: fc.constantFrom(...levels),
      circleIds,
      accountIds: fc.subarray(['viewer', 'other']),
    });
  const relationships = fc.record({
    isFollower: fc.boolean(),
    isFollowee: fc.boolean(),
    isBlocked: fc.boolean(),
    circleIds,
  });

  fc.assert(
    fc.property(
      createAudiences([...PRIVACY_LEVELS, 'inherit']),
      fc.option(createAudiences(PRIVACY_LEVELS)),
      relationships,
      (audience, albumAudience, relationship) => {
        const viewer = { id: 'viewer', relationship };
        fc.pre(canViewContent(viewer, { ownerId: 'owner', audience, albumAudience }));
        expect(
          getAudienceKeys(getStricterAudience(audience, albumAudience)).some((key) =>
            getViewerKeys(viewer).includes(key),
          ),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
