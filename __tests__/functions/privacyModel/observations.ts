import { EVENT_OBSERVATIONS } from './eventObservations';
import { collectFacts, listCountFacts, readIfFound } from './facts';
import { canSeeAlbum, isBlockedEitherWay, isFollowing, listVisibleMedia } from './model';
import { SOCIAL_OBSERVATIONS } from './socialObservations';

const listIds = (items) => items.map(({ id }) => id);
const listReadyMedia = (model) => model.media.filter(({ fileKey }) => fileKey);
const listMonths = (model) => [
  ...new Set(listReadyMedia(model).map(({ journalDate }) => journalDate.slice(0, 7))),
];
const listVisibleAlbums = (model, viewer) =>
  model.albums.filter((album) => canSeeAlbum(model, viewer, album));
const listAlbumMedia = (model, viewer, album) =>
  listVisibleMedia(model, viewer).filter((media) => media.album === album);

const profiles = {
  read: (model, viewer) =>
    collectFacts(
      model.members,
      async ({ handle }) => (await readIfFound(viewer.api.accounts.getProfile({ handle })))?.id ?? [],
    ),
  listExpected: (model, viewer) =>
    listIds(model.members.filter((member) => !isBlockedEitherWay(model, member, viewer))),
};

const timeline = {
  read: async (_, viewer) =>
    (await viewer.api.timeline.listPosts({})).items
      .filter(({ sharer }) => !sharer)
      .flatMap((post) => [...listIds(post.previewMedia), ...listCountFacts(post.id, post.mediaCount)]),
  listExpected: (model, viewer) => {
    const media = listVisibleMedia(model, viewer).filter(({ owner }) => isFollowing(model, viewer, owner));
    const countFacts = [...new Set(media.map(({ postId }) => postId))].flatMap((postId) =>
      listCountFacts(postId, media.filter((item) => item.postId === postId).length),
    );
    return [...listIds(media), ...countFacts];
  },
};

const journals = {
  read: (model, viewer) =>
    collectFacts(model.authors, async ({ id }) =>
      listIds((await readIfFound(viewer.api.media.listMedia({ ownerId: id })))?.items ?? []),
    ),
  listExpected: (model, viewer) => listIds(listVisibleMedia(model, viewer)),
};

const albumLists = {
  read: (model, viewer) =>
    collectFacts(model.authors, async ({ id: ownerId }) =>
      ((await readIfFound(viewer.api.albums.listAlbums({ ownerId })))?.items ?? []).flatMap((album) => [
        album.id,
        ...listCountFacts(album.id, album.mediaCount),
        ...(album.cover ? [`${album.id} has cover ${album.cover.id}`] : []),
      ]),
    ),
  listExpected: (model, viewer, isSettled) =>
    listVisibleAlbums(model, viewer).flatMap((album) => {
      const media = listAlbumMedia(model, viewer, album);
      const finalCovers = media.includes(album.cover) ? [album.cover] : media.slice(0, 1);
      const covers = isSettled ? finalCovers : media;
      return [
        album.id,
        ...listCountFacts(album.id, media.length),
        ...covers.map(({ id }) => `${album.id} has cover ${id}`),
      ];
    }),
};

const albumPages = {
  read: (model, viewer) =>
    collectFacts(model.albums, async ({ id: albumId, owner }) => {
      const page = await readIfFound(viewer.api.media.listMedia({ ownerId: owner.id, albumId }));
      return page ? [albumId, ...page.items.map(({ id }) => `${albumId} holds ${id}`)] : [];
    }),
  listExpected: (model, viewer) =>
    listVisibleAlbums(model, viewer).flatMap((album) => [
      album.id,
      ...listAlbumMedia(model, viewer, album).map(({ id }) => `${album.id} holds ${id}`),
    ]),
};

const singleItems = {
  read: (model, viewer) =>
    collectFacts(
      model.media,
      async ({ id }) => (await readIfFound(viewer.api.media.getMedia({ mediaId: id })))?.media.id ?? [],
    ),
  listExpected: journals.listExpected,
};

const signedUrls = {
  read: (model, viewer) =>
    collectFacts(listReadyMedia(model), async ({ id, fileKey }) =>
      (await readIfFound(viewer.api.media.getFileUrl({ key: fileKey }))) ? id : [],
    ),
  listExpected: journals.listExpected,
};

const downloads = {
  read: (model, viewer) =>
    collectFacts(listReadyMedia(model), async ({ id }) =>
      (await readIfFound(viewer.api.downloads.prepareDownload({ mediaId: id }))) ? id : [],
    ),
  listExpected: (model, viewer) =>
    listIds(
      listVisibleMedia(model, viewer).filter(({ album }) => album?.isDownloadEnabled && !album.isDeleted),
    ),
};

const calendars = {
  read: (model, viewer) =>
    collectFacts(model.authors, ({ id: ownerId }) =>
      collectFacts(listMonths(model), async (month) =>
        (await readIfFound(viewer.api.media.listJournalDates({ ownerId, month })))?.length ? ownerId : [],
      ),
    ),
  listExpected: (model, viewer) => listVisibleMedia(model, viewer).map(({ owner }) => owner.id),
};

/**
 * `read(model, viewer)` returns what the API shows a viewer, as a list of strings. `listExpected(model, viewer,
 * isSettled)` returns all that the viewer may be shown, which is exactly what is shown once no task is pending,
 * unless the observation has `isUpperBound`.
 */
export const OBSERVATIONS = {
  profiles,
  timeline,
  journals,
  albumLists,
  albumPages,
  singleItems,
  signedUrls,
  downloads,
  calendars,
  ...SOCIAL_OBSERVATIONS,
  ...EVENT_OBSERVATIONS,
};
