// The oracle restates docs/privacy.md over plain sets. It imports nothing from the product.

export const LEVELS = ['public', 'fans', 'friends', 'circle', 'individuals', 'private'];

export function createModel(members) {
  return {
    members,
    /** Few authors make their content and relationships overlap often. */
    authors: members.slice(0, 2),
    /** Sets of `getPairKey(actor, target)`. */
    follows: new Set(),
    followRequests: new Set(),
    blocks: new Set(),
    membersRequiringApproval: new Set(),
    /** { id, owner, members: Set } */
    circles: [],
    /** { id, owner, audience, isDownloadEnabled, cover, isDeleted } */
    albums: [],
    /** { id, postId, owner, album, audience, fileKey, journalDate, isDeleted }, newest first. The key and date are set once ready. */
    media: [],
    /** Unique to this model, since search covers the whole project. An item has at most one, as `keyword`. */
    keywords: ['red', 'blue'].map((word) => word + members[0].id.toLowerCase().slice(0, 10)),
    /** { id, author, media } */
    comments: [],
    /** { album, media } */
    reposts: [],
    /** { circle, media } */
    shares: [],
    /** { id, owner, audience } */
    attachments: [],
    /** { id, owner, audience } */
    events: [],
    /** { id, title, owner, audience, isLive, comments: [{ sender, text }] } */
    broadcasts: [],
  };
}

export function getPairKey(actor, target) {
  return `${actor.id}>${target.id}`;
}

export function isFollowing(model, follower, followee) {
  return model.follows.has(getPairKey(follower, followee));
}

export function isBlockedEitherWay(model, first, second) {
  return model.blocks.has(getPairKey(first, second)) || model.blocks.has(getPairKey(second, first));
}

/** The members whom an audience of `owner` admits, the owner included. */
export function listAudienceMembers(model, owner, audience) {
  const followers = model.members.filter((member) => isFollowing(model, member, owner));
  const membersByLevel = {
    public: model.members,
    fans: followers,
    friends: followers.filter((follower) => isFollowing(model, owner, follower)),
    circle: model.circles
      .filter(({ id }) => audience.circleIds.includes(id))
      .flatMap(({ members }) => [...members]),
    individuals: model.members.filter(({ id }) => audience.accountIds.includes(id)),
    private: [],
  };
  return [
    owner,
    ...membersByLevel[audience.privacy].filter((member) => !isBlockedEitherWay(model, member, owner)),
  ];
}

export function listAdmittingContent(model, viewer, items) {
  return items.filter(({ owner, audience }) => listAudienceMembers(model, owner, audience).includes(viewer));
}

export function canSeeAlbum(model, viewer, album) {
  return !album.isDeleted && listAudienceMembers(model, album.owner, album.audience).includes(viewer);
}

export function canSeeMedia(model, viewer, media) {
  const audiences = [media.audience, media.album?.audience].filter(
    (audience) => audience && audience.privacy !== 'inherit',
  );
  return (
    !media.isDeleted &&
    audiences.every((audience) => listAudienceMembers(model, media.owner, audience).includes(viewer))
  );
}

export function listVisibleMedia(model, viewer) {
  return model.media.filter((media) => canSeeMedia(model, viewer, media));
}

/** Everything that has an `owner` and an `audience`. */
export function listContent(model) {
  return [...model.albums, ...model.media, ...model.attachments, ...model.events, ...model.broadcasts];
}
