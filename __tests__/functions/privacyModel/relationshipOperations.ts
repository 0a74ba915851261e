import { getPairKey, isBlockedEitherWay, isFollowing, listContent } from './model';

/** An author and another member who can see each other, or nothing. */
function pickPair({ model, random }) {
  const author = random.pickItem(model.authors);
  const other = random.pickItem(
    model.members.filter((member) => member !== author && !isBlockedEitherWay(model, member, author)),
  );
  return other ? [author, other] : [];
}

function pickStoredPair({ model, random }, pairKeys) {
  const ids = random.pickItem([...pairKeys])?.split('>') ?? [];
  return ids.map((id) => model.members.find((member) => member.id === id));
}

function endFollow(model, follower, followee) {
  model.follows.delete(getPairKey(follower, followee));
  model.followRequests.delete(getPairKey(follower, followee));
}

function removeAllAccess(model, first, second) {
  for (const [owner, other] of [
    [first, second],
    [second, first],
  ]) {
    endFollow(model, other, owner);
    for (const circle of model.circles) if (circle.owner === owner) circle.members.delete(other);
    for (const content of listContent(model)) {
      if (content.owner === owner)
        content.audience = {
          ...content.audience,
          accountIds: content.audience.accountIds.filter((id) => id !== other.id),
        };
    }
  }
}

async function followAccount(context) {
  const { model, random } = context;
  const pair = pickPair(context);
  const [followee, follower] = random.getBoolean(65) ? pair : pair.reverse();
  if (!follower || isFollowing(model, follower, followee)) return null;
  await follower.api.follows.followAccount({ accountId: followee.id });
  endFollow(model, follower, followee);
  (model.membersRequiringApproval.has(followee) ? model.followRequests : model.follows).add(
    getPairKey(follower, followee),
  );
  return [follower.handle, followee.handle];
}

async function unfollowOrRemoveFollower(context) {
  const [follower, followee] = pickStoredPair(context, [
    ...context.model.follows,
    ...context.model.followRequests,
  ]);
  if (!follower) return null;
  if (context.random.getBoolean()) await follower.api.follows.unfollowAccount({ accountId: followee.id });
  else await followee.api.follows.removeFollower({ accountId: follower.id });
  endFollow(context.model, follower, followee);
  return [follower.handle, followee.handle];
}

async function toggleApproval({ model, random }) {
  const author = random.pickItem(model.authors);
  const isRequired = !model.membersRequiringApproval.delete(author);
  if (isRequired) model.membersRequiringApproval.add(author);
  await author.api.follows.setApprovalRequired({ isRequired });
  return [author.handle, isRequired];
}

async function approveRequest(context) {
  const [follower, followee] = pickStoredPair(context, context.model.followRequests);
  if (!follower) return null;
  await followee.api.follows.approveRequest({ accountId: follower.id });
  endFollow(context.model, follower, followee);
  context.model.follows.add(getPairKey(follower, followee));
  return [follower.handle, followee.handle];
}

async function blockAccount({ model, random }) {
  const blocker = random.pickItem(model.members);
  const blocked = random.pickItem(model.members.filter((member) => member !== blocker));
  await blocker.api.blocks.blockAccount({ accountId: blocked.id });
  model.blocks.add(getPairKey(blocker, blocked));
  removeAllAccess(model, blocker, blocked);
  return [blocker.handle, blocked.handle];
}

async function unblockAccount(context) {
  const [blocker, blocked] = pickStoredPair(context, context.model.blocks);
  if (!blocker) return null;
  await blocker.api.blocks.unblockAccount({ accountId: blocked.id });
  context.model.blocks.delete(getPairKey(blocker, blocked));
  removeAllAccess(context.model, blocker, blocked);
  return [blocker.handle, blocked.handle];
}

async function createCircle({ model, random }) {
  const owner = random.pickItem(model.authors);
  const { id } = await owner.api.circles.createCircle({ name: 'Circle' });
  model.circles.push({ id, owner, members: new Set() });
  return [owner.handle, id];
}

async function toggleCircleMember(context) {
  const [owner, member] = pickPair(context);
  const circle = context.random.pickItem(
    context.model.circles.filter((candidate) => candidate.owner === owner),
  );
  if (!circle) return null;
  const isAdded = !circle.members.delete(member);
  if (isAdded) circle.members.add(member);
  await owner.api.circles[isAdded ? 'addMember' : 'removeMember']({
    circleId: circle.id,
    memberId: member.id,
  });
  return [circle.id, member.handle, isAdded];
}

async function deleteCircle({ model, random }) {
  const circle = random.pickItem(model.circles);
  if (!circle) return null;
  await circle.owner.api.circles.deleteCircle({ circleId: circle.id });
  model.circles = model.circles.filter((other) => other !== circle);
  return [circle.id];
}

export const RELATIONSHIP_OPERATIONS = [
  { run: createCircle, weight: 1, setupCount: 3 },
  { run: toggleCircleMember, weight: 3, setupCount: 5 },
  { run: toggleApproval, weight: 1, setupCount: 1 },
  { run: followAccount, weight: 4, setupCount: 12 },
  { run: unfollowOrRemoveFollower, weight: 2 },
  { run: approveRequest, weight: 4, setupCount: 1 },
  { run: blockAccount, weight: 2 },
  { run: unblockAccount, weight: 3 },
  { run: deleteCircle, weight: 1 },
];
