import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ProfileValues } from '@/domain/accounts/accountSchemas';
import type { AccountSettings } from '@/domain/accounts/accountViews';
import type { City } from '@/domain/cities/cities';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface AccountDocument extends ProfileValues {
  handle: string;
  avatar: { mediaId: string; key: string; uploadedAt: Timestamp } | null;
  followerCount: number;
  isFollowApprovalRequired: boolean;
  activeCircleIds: string[];
  city: City | null;
  isHiddenFromSearch: boolean;
  searchEntryId: string | null;
  notificationsReadAtMs: number;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

interface AccountSettingsDocument extends AccountSettings {
  updatedAt: Timestamp;
}

export function getAccounts(firestore: Firestore): CollectionReference<AccountDocument> {
  return getCollection(firestore, 'accounts');
}

export function getAccountSettingsRef(
  firestore: Firestore,
  accountId: string,
): DocumentReference<AccountSettingsDocument> {
  return getCollection<AccountSettingsDocument>(firestore, 'accountSettings').doc(accountId);
}

/** Firestore reserves ids of the form "__x__", so such a handle is stored with a leading "@". */
export function getHandleRef(firestore: Firestore, handle: string): DocumentReference<{ accountId: string }> {
  return getCollection<{ accountId: string }>(firestore, 'handles').doc(
    /^__.*__$/.test(handle) ? `@${handle}` : handle,
  );
}

export function getDeletedAccountRef(firestore: Firestore, accountId: string): DocumentReference {
  return firestore.collection('deletedAccounts').doc(accountId);
}
