import { randomUUID } from 'node:crypto';
import { createAccountPair, createMember, publishPost } from '@/__tests__/support/testBackend';

async function createPost(options?) {
  const pair = await createAccountPair();
  return { ...pair, ...(await publishPost(pair.owner, options)) };
}

async function addComment(member, mediaId, commentId = randomUUID()) {
  await member.api.engagement.addComment({ mediaId, commentId, text: ' Lovely ' });
  return commentId;
}

async function listCommentTexts(member, mediaId) {
  return (await member.api.engagement.listComments({ mediaId })).items.map(({ text }) => text);
}

test('counts a repeated like once', async () => {
  const { viewer, mediaId } = await createPost();
  await viewer.api.engagement.setLike({ mediaId, isLiked: true });
  await viewer.api.engagement.setLike({ mediaId, isLiked: true });

  expect(await viewer.api.engagement.getEngagement({ mediaId })).toMatchObject({
    likeCount: 1,
    isLiked: true,
  });
});

test('keeps the counts when the owner edits the item', async () => {
  const { owner, viewer, mediaId } = await createPost();
  await viewer.api.engagement.setLike({ mediaId, isLiked: true });
  await owner.api.mediaEdits.updateSelection({
    mediaIds: [mediaId],
    changes: { caption: 'New' },
    isWideningConfirmed: false,
  });

  expect((await owner.api.engagement.getEngagement({ mediaId })).likeCount).toBe(1);
});

test('shows who liked an item to its owner only', async () => {
  const { owner, viewer, mediaId } = await createPost();
  await viewer.api.engagement.setLike({ mediaId, isLiked: true });

  expect((await owner.api.engagement.listLikers({ mediaId })).items.map(({ id }) => id)).toEqual([viewer.id]);
  await expect(viewer.api.engagement.listLikers({ mediaId })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('stores a retried comment once', async () => {
  const { viewer, mediaId } = await createPost();
  await addComment(viewer, mediaId, await addComment(viewer, mediaId));

  expect(await listCommentTexts(viewer, mediaId)).toEqual(['Lovely']);
});

test('refuses a comment on a hidden item', async () => {
  const { viewer, mediaId } = await createPost({ audience: { privacy: 'fans' } });

  await expect(addComment(viewer, mediaId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test.each(['owner', 'viewer'])('the %s deletes the viewer’s comment', async (role) => {
  const post = await createPost();
  const { viewer, mediaId } = post;
  await post[role].api.engagement.deleteComment({ mediaId, commentId: await addComment(viewer, mediaId) });

  expect((await viewer.api.engagement.getEngagement({ mediaId })).commentCount).toBe(0);
});

test('a third member cannot delete a comment', async () => {
  const { viewer, mediaId } = await createPost();
  const commentId = await addComment(viewer, mediaId);

  await expect(
    (await createMember()).api.engagement.deleteComment({ mediaId, commentId }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('refuses a comment when comments are off', async () => {
  const { owner, viewer, mediaId } = await createPost();
  await owner.api.engagement.setCommentsOff({ mediaId, areCommentsOff: true });

  await expect(addComment(viewer, mediaId)).rejects.toMatchObject({
    userMessage: 'Comments are off for this post.',
  });
});

test('only the owner turns comments off', async () => {
  const { viewer, mediaId } = await createPost();

  await expect(viewer.api.engagement.setCommentsOff({ mediaId, areCommentsOff: true })).rejects.toMatchObject(
    { code: 'NOT_FOUND' },
  );
});

test('neither lists nor counts the comment of an account that blocks the viewer', async () => {
  const { viewer, mediaId } = await createPost();
  const author = await createMember();
  await addComment(author, mediaId);
  await author.api.blocks.blockAccount({ accountId: viewer.id });

  expect([
    await listCommentTexts(viewer, mediaId),
    (await viewer.api.engagement.getEngagement({ mediaId })).commentCount,
  ]).toEqual([[], 0]);
});
