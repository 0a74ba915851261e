import { canSeeMedia, LEVELS } from './model';
import { createJpegs } from '@/__tests__/support/images';
import { backend, uploadPost } from '@/__tests__/support/testBackend';

export function pickAudience({ model, random }, owner, levels = LEVELS) {
  const privacy = random.pickItem(levels);
  const pickIds = (items) => random.pickSubset(items).map(({ id }) => id);
  return {
    privacy,
    circleIds: privacy === 'circle' ? pickIds(model.circles.filter((circle) => circle.owner === owner)) : [],
    accountIds: privacy === 'individuals' ? pickIds(model.members.filter((member) => member !== owner)) : [],
  };
}

function pickAlbum({ model, random }, owner) {
  return random.pickItem(
    model.albums.filter((album) => !album.isDeleted && (!owner || album.owner === owner)),
  );
}

function pickReadyMedia({ model, random }, isDeleted = false) {
  return random.pickItem(model.media.filter((media) => media.fileKey && media.isDeleted === isDeleted));
}

async function createAlbum(context) {
  const owner = context.random.pickItem(context.model.authors);
  const audience = pickAudience(context, owner);
  const isDownloadEnabled = context.model.albums.length % 2 === 0;
  const { albumId } = await owner.api.albums.createAlbum({ title: 'Album', audience, isDownloadEnabled });
  context.model.albums.push({
    id: albumId,
    owner,
    audience,
    isDownloadEnabled,
    cover: null,
    isDeleted: false,
  });
  return [owner.handle, albumId, audience];
}

async function setAlbumAudience(context) {
  const album = pickAlbum(context);
  if (!album) return null;
  album.audience = pickAudience(context, album.owner);
  await album.owner.api.albums.updateAlbum({ albumId: album.id, changes: { audience: album.audience } });
  return [album.id, album.audience];
}

async function setCover(context) {
  const media = pickReadyMedia(context);
  if (!media?.album || media.album.isDeleted) return null;
  await media.owner.api.albums.updateAlbum({ albumId: media.album.id, changes: { coverMediaId: media.id } });
  media.album.cover = media;
  return [media.id];
}

async function deleteAlbum(context) {
  const album = pickAlbum(context);
  if (!album) return null;
  await album.owner.api.albums.deleteAlbum({ albumId: album.id });
  album.isDeleted = true;
  return [album.id];
}

/** Like a queued upload, it can name a deleted album or an audience looser than the album's. */
async function uploadMedia(context) {
  const { model, random } = context;
  const owner = random.pickItem(model.authors);
  const album = random.getBoolean(75)
    ? random.pickItem(model.albums.filter((other) => other.owner === owner))
    : undefined;
  const audience = pickAudience(context, owner, album && random.getBoolean(60) ? ['inherit'] : LEVELS);
  // Distinct upload times fix the journal's order, and so the fallback covers.
  backend.setTime(new Date(backend.services.getCurrentTime().getTime() + 1000));
  const files = await createJpegs(random.getBoolean() ? 2 : 1);
  const { postId, mediaIds } = await uploadPost(owner, { files, audience, albumId: album?.id });
  model.media.unshift(...mediaIds.map((id) => ({ id, postId, owner, album, audience, isDeleted: false })));
  return [owner.handle, mediaIds, album?.id, audience];
}

async function setMediaAudience(context) {
  const media = pickReadyMedia(context);
  if (!media) return null;
  const album = media.album?.isDeleted ? undefined : media.album;
  const levels = album ? ['inherit', ...LEVELS.slice(LEVELS.indexOf(album.audience.privacy))] : LEVELS;
  const audience = pickAudience(context, media.owner, levels);
  await media.owner.api.mediaEdits.updateSelection({ mediaIds: [media.id], changes: { audience } });
  Object.assign(media, { album, audience });
  return [media.id, audience];
}

async function moveMedia(context) {
  const { model, random } = context;
  const media = pickReadyMedia(context);
  if (!media) return null;
  const album = random.getBoolean(75) ? pickAlbum(context, media.owner) : undefined;
  const update = { mediaIds: [media.id], changes: { albumId: album?.id ?? null } };
  const previousViewers = model.members.filter((member) => canSeeMedia(model, member, media));

  const { status } = await media.owner.api.mediaEdits.updateSelection(update);
  if (status === 'needsConfirmation') {
    if (random.getBoolean(25)) return [media.id, 'declined'];
    await media.owner.api.mediaEdits.updateSelection({ ...update, isWideningConfirmed: true });
  }
  const getRank = ({ privacy }) => LEVELS.indexOf(privacy);
  if (!album && media.album && getRank(media.album.audience) > getRank(media.audience))
    media.audience = media.album.audience;
  media.album = album;

  const newViewers = model.members.filter(
    (member) => canSeeMedia(model, member, media) && !previousViewers.includes(member),
  );
  if (newViewers.length > 0) expect(status).toBe('needsConfirmation');
  return [media.id, album?.id];
}

async function deleteMedia(context) {
  const media = pickReadyMedia(context);
  if (!media) return null;
  await media.owner.api.mediaEdits.deleteSelection({ mediaIds: [media.id] });
  media.isDeleted = true;
  return [media.id];
}

async function restoreMedia(context) {
  const media = pickReadyMedia(context, true);
  if (!media) return null;
  await media.owner.api.mediaEdits.restoreSelection({ mediaIds: [media.id] });
  media.isDeleted = false;
  return [media.id];
}

export const CONTENT_OPERATIONS = [
  { run: createAlbum, weight: 1, setupCount: 3 },
  { run: uploadMedia, weight: 1, setupCount: 5 },
  { run: setAlbumAudience, weight: 4 },
  { run: setCover, weight: 2 },
  { run: deleteAlbum, weight: 1 },
  { run: setMediaAudience, weight: 3 },
  { run: moveMedia, weight: 4 },
  { run: deleteMedia, weight: 2 },
  { run: restoreMedia, weight: 3 },
];
