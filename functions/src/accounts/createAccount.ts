import { Timestamp } from 'firebase-admin/firestore';
import { getAccounts, getAccountSettingsRef, getHandleRef } from './accountDocuments';
import type { NewAccount } from '@/domain/accounts/accountSchemas';
import { createAudience } from '@/domain/visibility/audience';
import { ApiError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Claims the handle and creates the account in one transaction. A repeated call changes nothing. */
export async function createAccount(
  { firestore, getCurrentTime }: ServerServices,
  accountId: string,
  { handle, accountType, timeZone }: NewAccount & { timeZone: string },
): Promise<void> {
  const accountRef = getAccounts(firestore).doc(accountId);
  const handleRef = getHandleRef(firestore, handle);
  const createdAt = Timestamp.fromDate(getCurrentTime());

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(accountRef)).exists) return;
    if ((await transaction.get(handleRef)).exists) {
      throw new ApiError({
        code: 'CONFLICT',
        message: `handle "${handle}" belongs to another account`,
        userMessage: `@${handle} is taken. Try another handle.`,
      });
    }
    transaction.create(handleRef, { accountId });
    transaction.create(accountRef, {
      handle,
      displayName: handle,
      accountType,
      bio: '',
      website: '',
      avatar: null,
      followerCount: 0,
      isFollowApprovalRequired: false,
      activeCircleIds: [],
      keywords: [],
      city: null,
      isHiddenFromSearch: false,
      searchEntryId: null,
      notificationsReadAtMs: 0,
      createdAt,
      deletedAt: null,
    });
    transaction.set(getAccountSettingsRef(firestore, accountId), {
      timeZone,
      defaultAudience: createAudience('friends'),
      defaultWatermark: false,
      watermarkText: `@${handle}`,
      mutedNotifications: [],
      messagePolicy: 'everyone',
      updatedAt: createdAt,
    });
  });
}
