import { createMember, publishPost } from '@/dev/backend/members';

/** Returns a member whose timeline has one share, of an item that has since been deleted. */
export async function createUnavailableShare(backend, sharer, file) {
  const [owner, member] = [await createMember(backend), await createMember(backend)];
  await member.api.follows.followAccount({ accountId: sharer.id });
  const { id: circleId } = await sharer.api.circles.createCircle({ name: 'Crew' });
  await sharer.api.circles.addMember({ circleId, memberId: member.id });
  const { mediaIds } = await publishPost(backend, owner, { files: [file] });
  await sharer.api.shares.shareToCircle({ mediaId: mediaIds[0], circleId });
  await backend.runDueTasks();
  await owner.api.mediaEdits.deleteSelection({ mediaIds });
  return member;
}
