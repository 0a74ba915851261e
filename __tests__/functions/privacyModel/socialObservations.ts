import { collectFacts, listCountFacts, readIfFound } from './facts';
import {
  canSeeAlbum,
  canSeeMedia,
  isBlockedEitherWay,
  isFollowing,
  listAdmittingContent,
  listVisibleMedia,
} from './model';

function isPublic({ audience, album, isDeleted }) {
  const levels = [audience.privacy, album?.audience.privacy].filter(
    (privacy) => privacy && privacy !== 'inherit',
  );
  return !isDeleted && levels.every((privacy) => privacy === 'public');
}

function listVisibleComments(model, viewer) {
  return model.comments.filter(
    ({ author, media }) => canSeeMedia(model, viewer, media) && !isBlockedEitherWay(model, viewer, author),
  );
}

const listCommentedMedia = (model) => [...new Set(model.comments.map(({ media }) => media))];

const keywordSearch = {
  read: (model, viewer) =>
    collectFacts(model.keywords, async (keywords) =>
      (await viewer.api.search.findAccounts({ keywords })).items.map(({ id }) => `${keywords} finds ${id}`),
    ),
  listExpected: (model, viewer) =>
    listVisibleMedia(model, viewer)
      .filter((media) => media.keyword && isPublic(media) && media.owner !== viewer)
      .map(({ keyword, owner }) => `${keyword} finds ${owner.id}`),
};

const nameSearch = {
  read: async (_, viewer) =>
    (
      await viewer.api.search.findAccounts({ text: viewer.handle.split('_')[0], shouldIncludeMedia: true })
    ).items.flatMap(({ id, publicMedia }) => [id, ...publicMedia.map((media) => media.id)]),
  listExpected: (model, viewer, isSettled) =>
    model.members
      .filter((member) => member !== viewer && !isBlockedEitherWay(model, viewer, member))
      .flatMap((member) => [
        member,
        ...model.media
          .filter((media) => media.owner === member && isPublic(media))
          .slice(0, isSettled ? 3 : undefined),
      ])
      .map(({ id }) => id),
};

const comments = {
  read: (model, viewer) =>
    collectFacts(listCommentedMedia(model), async ({ id: mediaId }) => [
      ...((await readIfFound(viewer.api.engagement.listComments({ mediaId })))?.items ?? []).map(
        ({ id }) => id,
      ),
      ...listCountFacts(mediaId, (await viewer.api.engagement.getEngagement({ mediaId }))?.commentCount ?? 0),
    ]),
  listExpected: (model, viewer) =>
    listCommentedMedia(model).flatMap((media) => {
      const ids = listVisibleComments(model, viewer)
        .filter((comment) => comment.media === media)
        .map(({ id }) => id);
      return [...ids, ...listCountFacts(media.id, ids.length)];
    }),
};

const reposts = {
  read: (model, viewer) =>
    collectFacts([...new Set(model.reposts.map(({ album }) => album.id))], async (albumId) =>
      ((await readIfFound(viewer.api.shares.listReposts({ albumId })))?.items ?? []).flatMap(({ source }) =>
        source ? `${albumId} links ${source.media.id}` : [],
      ),
    ),
  listExpected: (model, viewer) =>
    model.reposts
      .filter(({ album, media }) => canSeeAlbum(model, viewer, album) && canSeeMedia(model, viewer, media))
      .map(({ album, media }) => `${album.id} links ${media.id}`),
};

const attachments = {
  read: (model, viewer) =>
    collectFacts(model.attachments, async ({ id }) =>
      (await readIfFound(viewer.api.media.getMedia({ mediaId: id }))) ? id : [],
    ),
  listExpected: (model, viewer) =>
    model.attachments.filter((attachment) => canSeeMedia(model, viewer, attachment)).map(({ id }) => id),
};

// Shares and notifications reach those who qualified when they were sent, and no one later.

function listReceivedShares(model, viewer) {
  return model.shares.filter(
    ({ circle }) =>
      model.circles.includes(circle) &&
      circle.members.has(viewer) &&
      isFollowing(model, viewer, circle.owner),
  );
}

const circleShares = {
  isUpperBound: true,
  read: async (_, viewer) =>
    (await viewer.api.timeline.listPosts({})).items.flatMap(({ sharer, owner, previewMedia }) =>
      sharer && owner ? `${sharer.id} shared ${previewMedia[0].id}` : [],
    ),
  listExpected: (model, viewer) =>
    listReceivedShares(model, viewer)
      .filter(({ media }) => canSeeMedia(model, viewer, media))
      .map(({ circle, media }) => `${circle.owner.id} shared ${media.id}`),
};

const unavailableShares = {
  isUpperBound: true,
  read: async (_, viewer) =>
    (await viewer.api.timeline.listPosts({})).items
      .filter(({ owner }) => !owner)
      .map(({ sharer }) => sharer.id),
  listExpected: (model, viewer) =>
    listReceivedShares(model, viewer)
      .filter(({ media }) => !canSeeMedia(model, viewer, media))
      .map(({ circle }) => circle.owner.id),
};

const notifications = {
  isUpperBound: true,
  read: async (_, viewer) =>
    (await viewer.api.notifications.listNotifications({})).items.flatMap(({ actor, thumbnail, detail }) => [
      actor.id,
      ...(thumbnail ? [thumbnail.key.split('/')[1]] : []),
      ...(detail ? [detail] : []),
    ]),
  listExpected: (model, viewer) =>
    [
      ...model.members.filter((member) => !isBlockedEitherWay(model, viewer, member)),
      ...listVisibleMedia(model, viewer),
      ...listVisibleComments(model, viewer),
      ...listAdmittingContent(model, viewer, [...model.events, ...model.broadcasts]),
    ].map(({ id, title }) => title ?? id),
};

export const SOCIAL_OBSERVATIONS = {
  keywordSearch,
  nameSearch,
  comments,
  reposts,
  attachments,
  circleShares,
  unavailableShares,
  notifications,
};
