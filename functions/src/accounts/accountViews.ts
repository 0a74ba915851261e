import { getAccountSettingsRef } from './accountDocuments';
import type { AccountSummary, OwnAccountView, ProfileView } from '@/domain/accounts/accountViews';
import { AccessReader, type OwnerAccess } from '@/functions/src/access/AccessReader';
import { getFollowId, getFollowRequests } from '@/functions/src/follows/followDocuments';
import { signFile } from '@/functions/src/media/signFile';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

export async function createAccountSummary(
  services: ServerServices,
  { ownerId, account }: OwnerAccess,
): Promise<AccountSummary> {
  return {
    id: ownerId,
    handle: account.handle,
    displayName: account.displayName,
    avatar: account.avatar && (await signFile(services, account.avatar.key)),
  };
}

async function hasFollowRequest(
  { firestore }: ServerServices,
  { ownerId, account, viewer }: OwnerAccess,
): Promise<boolean> {
  if (!account.isFollowApprovalRequired || viewer.relationship.isFollower) return false;
  const requestId = getFollowId({ followerId: viewer.id, followeeId: ownerId });
  return (await getFollowRequests(firestore).doc(requestId).get()).exists;
}

export async function createProfileView(services: ServerServices, access: OwnerAccess): Promise<ProfileView> {
  const { account, viewer } = access;
  return {
    ...(await createAccountSummary(services, access)),
    accountType: account.accountType,
    bio: account.bio,
    website: account.website,
    city: account.city,
    keywords: account.keywords,
    followerCount: account.followerCount,
    isFollowedByViewer: viewer.relationship.isFollower,
    isFollowingViewer: viewer.relationship.isFollowee,
    isFollowApprovalRequired: account.isFollowApprovalRequired,
    isFollowRequested: await hasFollowRequest(services, access),
  };
}

/** Returns null for a login that has not claimed a handle yet. */
export async function readOwnAccountView(
  services: ServerServices,
  accountId: string,
): Promise<OwnAccountView | null> {
  const [access, settingsSnapshot] = await Promise.all([
    new AccessReader(services, accountId).readOwnerAccess(accountId),
    getAccountSettingsRef(services.firestore, accountId).get(),
  ]);
  const settingsDocument = settingsSnapshot.data();
  if (!access || !settingsDocument) return null;
  const { updatedAt, ...settings } = settingsDocument;
  return {
    profile: await createProfileView(services, access),
    settings,
    isHiddenFromSearch: access.account.isHiddenFromSearch,
  };
}
