import { randomUUID } from 'node:crypto';
import { isBlockedEitherWay, listVisibleMedia } from './model';
import { backend, uploadPost } from '@/__tests__/support/testBackend';
import { sendMessage } from '@/dev/backend/conversations';

function pickVisibleMedia({ model, random }, member) {
  return random.pickItem(listVisibleMedia(model, member).filter(({ fileKey }) => fileKey));
}

async function addComment(context) {
  const author = context.random.pickItem(context.model.members);
  const media = pickVisibleMedia(context, author);
  if (!media) return null;
  const id = randomUUID();
  await author.api.engagement.addComment({ mediaId: media.id, commentId: id, text: id });
  context.model.comments.push({ id, author, media });
  return [author.handle, media.id];
}

async function setKeyword(context) {
  const media = context.random.pickItem(
    context.model.media.filter(({ fileKey, isDeleted }) => fileKey && !isDeleted),
  );
  if (!media) return null;
  media.keyword = context.random.pickItem(context.model.keywords);
  await media.owner.api.mediaEdits.updateSelection({
    mediaIds: [media.id],
    changes: { keywords: [media.keyword] },
    isWideningConfirmed: false,
  });
  return [media.id, media.keyword];
}

async function addRepost(context) {
  const album = context.random.pickItem(context.model.albums.filter(({ isDeleted }) => !isDeleted));
  const media = album && pickVisibleMedia(context, album.owner);
  if (!media) return null;
  await album.owner.api.shares.addRepost({ albumId: album.id, mediaId: media.id });
  context.model.reposts.push({ album, media });
  return [album.id, media.id];
}

async function shareToCircle(context) {
  const circle = context.random.pickItem(context.model.circles);
  const media = circle && pickVisibleMedia(context, circle.owner);
  if (!media) return null;
  await circle.owner.api.shares.shareToCircle({ circleId: circle.id, mediaId: media.id });
  context.model.shares.push({ circle, media });
  return [circle.id, media.id];
}

/** The recipient forwards it to a third member, which must grant nothing. */
async function sendAttachment({ model, random }) {
  const sender = random.pickItem(model.members);
  const listReachable = (from) =>
    model.members.filter(
      (member) => member !== from && member !== sender && !isBlockedEitherWay(model, member, from),
    );
  const recipient = random.pickItem(listReachable(sender));
  if (!recipient) return null;
  const audience = { privacy: 'individuals', circleIds: [], accountIds: [recipient.id] };
  const { mediaId } = await uploadPost(sender, { purpose: 'attachment', audience });
  await sendMessage(backend, sender, recipient, { mediaId });
  const thirdMember = random.pickItem(listReachable(recipient));
  if (thirdMember) await sendMessage(backend, recipient, thirdMember, { mediaId });
  model.attachments.push({ id: mediaId, owner: sender, audience });
  return [sender.handle, recipient.handle, mediaId];
}

export const SOCIAL_OPERATIONS = [
  { run: addComment, weight: 2 },
  { run: setKeyword, weight: 2 },
  { run: addRepost, weight: 1 },
  { run: shareToCircle, weight: 1 },
  { run: sendAttachment, weight: 1 },
].map((operation) => ({ ...operation, readySetupCount: 2 }));
