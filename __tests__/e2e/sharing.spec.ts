import sharp from 'sharp';
import { expect, getButton, getField, signIn, test } from '@/__tests__/support/browserTest';
import { createJpeg } from '@/__tests__/support/images';
import { createUnavailableShare } from '@/__tests__/support/shareFixtures';
import { createMember, publishPost } from '@/dev/backend/members';

async function readMaxBrightness(image, left, top) {
  const { width, height } = await sharp(image).metadata();
  const quadrant = await sharp(image)
    .extract({ left: left * (width >> 1), top: top * (height >> 1), width: width >> 1, height: height >> 1 })
    .greyscale()
    .raw()
    .toBuffer();
  return quadrant.reduce((maximum, value) => Math.max(maximum, value), 0);
}

test('acceptance 07: an image that another member shares carries the watermark', async ({
  page,
  secondPage,
  backend,
}) => {
  const [owner, sharer, recipient] = [
    await createMember(backend),
    await createMember(backend),
    await createMember(backend),
  ];
  for (const [follower, followee] of [
    [sharer, recipient],
    [recipient, sharer],
  ])
    await follower.api.follows.followAccount({ accountId: followee.id });
  const blackPhoto = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#000' } })
    .jpeg()
    .toBuffer();
  const { mediaIds } = await publishPost(backend, owner, { files: [blackPhoto], watermarkText: '@OWNER' });
  await signIn(page, sharer);
  await page.goto(`/media/${mediaIds[0]}`);

  await getButton(page, 'Share').click();
  await getButton(page, 'Send in a message').click();
  await page.getByRole('radio', { name: new RegExp(recipient.handle) }).click();
  await getButton(page, `Send to ${recipient.handle}`).click();
  await expect(page.getByText(`Sent to ${recipient.handle}`)).toBeVisible();
  await signIn(secondPage, recipient);
  await secondPage.goto(`/messages/${sharer.id}`);
  const imageUrl = await secondPage
    .getByTestId('message')
    .locator('img[src^="http"]')
    .first()
    .getAttribute('src');

  const image = Buffer.from(await (await fetch(imageUrl)).arrayBuffer());
  // White text at 60% opacity on black is 153. JPEG ringing adds a little.
  expect(await readMaxBrightness(image, 1, 1)).toBeGreaterThan(130);
  expect(await readMaxBrightness(image, 0, 0)).toBeLessThan(5);
});

test('a like and a comment show in the timeline’s counts and the owner’s activity', async ({
  page,
  secondPage,
  backend,
}) => {
  const [owner, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: owner.id });
  await publishPost(backend, owner, { files: [await createJpeg()] });
  await signIn(page, follower);

  await getButton(page, 'Like, 0 likes').click();
  await getButton(page, '0 comments').click();
  await getField(page, 'Add a comment').fill('Beautiful light');
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Add a comment')).toHaveValue('');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await expect(getButton(page, '1 comment')).toBeVisible();
  await expect.poll(() => owner.api.notifications.countUnread()).toBe(3);
  await signIn(secondPage, owner);
  await getButton(secondPage, 'Activity, 3 unread').click();
  await expect(secondPage.getByText('commented on your post: Beautiful light')).toBeVisible();
});

test('a report is filed, and offers a block', async ({ page, backend }) => {
  const [owner, reporter] = [await createMember(backend), await createMember(backend)];
  const { mediaIds } = await publishPost(backend, owner, { files: [await createJpeg()] });
  await signIn(page, reporter);
  await page.goto(`/media/${mediaIds[0]}`);

  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Stolen work' }).click();
  await getButton(page, 'Send report').click();
  await getButton(page, `Block ${owner.handle}`).click();

  await expect(page.getByText(`${owner.handle} is blocked`)).toBeVisible();
  const reports = await backend.services.firestore
    .collection('reports')
    .where('reporterId', '==', reporter.id)
    .get();
  expect(reports.docs.map((snapshot) => snapshot.get('reason'))).toEqual(['copyright']);
});

test('an album that holds only a repost is not called empty', async ({ page, backend }) => {
  const [owner, member] = [await createMember(backend), await createMember(backend)];
  const { mediaIds } = await publishPost(backend, owner, { files: [await createJpeg()] });
  const { albumId } = await member.api.albums.createAlbum({
    title: 'Finds',
    audience: { privacy: 'public' },
  });
  await member.api.shares.addRepost({ albumId, mediaId: mediaIds[0] });
  await signIn(page, member);

  await page.goto(`/albums/${albumId}`);

  await expect(page.getByText(`by ${owner.handle}`)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText('This album is empty')).toHaveCount(0);
});

test('a circle share of a deleted item says that it is no longer available', async ({ page, backend }) => {
  const member = await createUnavailableShare(backend, await createMember(backend), await createJpeg());

  await signIn(page, member);

  await expect(page.getByText('This post is no longer available')).toBeVisible();
});
