import type { Transaction } from 'firebase-admin/firestore';
import { getAccounts, type AccountDocument } from './accountDocuments';
import type { MediaDocument } from '@/functions/src/media/mediaDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

type Avatar = AccountDocument['avatar'];

/** Returns the id of the media that is no longer the avatar. An avatar never replaces a newer one. */
async function swapAvatar(
  { firestore }: ServerServices,
  transaction: Transaction,
  accountId: string,
  avatar: Avatar,
): Promise<string | undefined> {
  const accountRef = getAccounts(firestore).doc(accountId);
  const previousAvatar = (await transaction.get(accountRef)).data()?.avatar;
  if (previousAvatar?.mediaId === avatar?.mediaId) return undefined;
  if (avatar && previousAvatar && avatar.uploadedAt < previousAvatar.uploadedAt) return avatar.mediaId;
  transaction.update(accountRef, { avatar });
  return previousAvatar?.mediaId;
}

/** Makes a ready item the account's avatar, or removes the avatar if `media` is null. */
export async function setAvatar(
  services: ServerServices,
  accountId: string,
  media: MediaDocument | null,
): Promise<void> {
  const avatar: Avatar = media?.output
    ? { mediaId: media.id, key: media.output.renditions.thumbnail.key, uploadedAt: media.uploadedAt }
    : null;
  const unusedMediaId = await services.firestore.runTransaction((transaction) =>
    swapAvatar(services, transaction, accountId, avatar),
  );
  if (unusedMediaId) await services.taskScheduler.enqueueTask({ type: 'purgeMedia', mediaId: unusedMediaId });
}
