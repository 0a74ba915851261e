import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { createJpeg, createJpegs } from '@/__tests__/support/images';
import { createMember, publishPost } from '@/dev/backend/members';

async function createOwnerAndFollower(backend) {
  const [owner, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: owner.id });
  return { owner, follower };
}

async function openProfile(page, viewer, owner) {
  await signIn(page, viewer);
  if (viewer === owner) await openTab(page, 'Journal');
  else await page.goto(`/journal/${owner.handle}`);
}

const listMedia = async (viewer, owner) => (await viewer.api.media.listMedia({ ownerId: owner.id })).items;
const getRadio = (page, name) => page.getByRole('radio', { name });
const openAlbums = (page) => page.getByRole('tab', { name: 'Albums' }).click();

test('acceptance 05: a friends album is not listed for a fan who is not followed back', async ({
  page,
  secondPage,
  backend,
}) => {
  const { owner, follower } = await createOwnerAndFollower(backend);
  await owner.api.albums.createAlbum({ title: 'Street', audience: { privacy: 'fans' } });
  await openProfile(page, owner, owner);
  await openAlbums(page);
  await getButton(page, 'New album').click();
  await getField(page, 'Title').fill('Home');
  await getRadio(page, 'Friends').click();
  await getButton(page, 'Create album').click();
  await expect(page.getByText('0 items · Friends')).toBeVisible();

  await openProfile(secondPage, follower, owner);
  await openAlbums(secondPage);

  await expect(secondPage.getByTestId('album-card')).toHaveText([/Street/]);
});

test('acceptance 06: only the circle’s member sees media restricted to the circle', async ({
  page,
  secondPage,
  backend,
}) => {
  const { owner, follower } = await createOwnerAndFollower(backend);
  const client = await createMember(backend);
  await openProfile(page, owner, owner);
  await getButton(page, 'Circles').click();
  await getButton(page, 'Create a circle').click();
  await getField(page, 'Name').fill('Clients');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add members').click();
  await getField(page, 'Search all members').fill(client.handle);
  await page.getByRole('checkbox', { name: client.handle }).click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, `Remove ${client.handle}`)).toBeVisible();
  await page.goto('/');
  await composePost(page, [await createJpeg()]);
  await getRadio(page, 'Circle').click();
  await page.getByRole('checkbox', { name: 'Clients' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('The 1 person in Clients will see this.')).toBeVisible();
  await submitPost(page);
  await expect(page.getByTestId('media-tile')).toHaveCount(1);

  await openProfile(secondPage, client, owner);
  await expect(secondPage.getByTestId('media-tile')).toHaveCount(1);
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await openProfile(page, follower, owner);
  await expect(page.getByText('Nothing to see yet')).toBeVisible();
});

test('Compose posts to a new album, with an item’s own caption and alt text', async ({ page, backend }) => {
  const owner = await createMember(backend);
  await signIn(page, owner);
  await composePost(page, await createJpegs(2));
  await getField(page, 'Caption').fill('Market');
  await getButton(page, /^Captions and alt text/).click();
  await getField(page, 'Caption for item 2').fill('Lunch');
  await getField(page, 'Alt text for item 2').fill('Figs on a plate');
  await getButton(page, 'Done').click();
  await getButton(page, 'Album, None').click();
  await getButton(page, 'New album').click();
  await getField(page, 'Title').fill('Marrakesh');
  await getButton(page, 'Create').click();
  await expect(getRadio(page, 'Same as album')).toBeChecked();

  await submitPost(page);

  const ownerDetails = { album: { title: 'Marrakesh' } };
  await expect
    .poll(() => listMedia(owner, owner))
    .toMatchObject([
      { caption: 'Market', altText: '', privacy: 'friends', ownerDetails },
      { caption: 'Lunch', altText: 'Figs on a plate', privacy: 'friends', ownerDetails },
    ]);
});

test('a bulk move to a looser album asks before it shares', async ({ page, backend }) => {
  const { owner, follower } = await createOwnerAndFollower(backend);
  const { albumId } = await owner.api.albums.createAlbum({
    title: 'Drafts',
    audience: { privacy: 'private' },
  });
  await owner.api.albums.createAlbum({ title: 'Finished', audience: { privacy: 'public' } });
  await publishPost(backend, owner, {
    files: await createJpegs(2),
    albumId,
    audience: { privacy: 'inherit' },
  });
  await openProfile(page, owner, owner);
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();

  await getButton(page, 'Move').click();
  await getRadio(page, 'Finished').click();
  await expect(page.getByText('Show to more people?')).toBeVisible();
  expect(await listMedia(follower, owner)).toHaveLength(0);
  await getButton(page, 'Move and share').click();

  await expect.poll(() => listMedia(follower, owner)).toHaveLength(2);
});

test('a deleted item returns to the journal from Recently deleted', async ({ page, backend }) => {
  const owner = await createMember(backend);
  await publishPost(backend, owner, { files: [await createJpeg()] });
  await openProfile(page, owner, owner);
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Start your journal')).toBeVisible();

  await getButton(page, 'More').click();
  await getButton(page, 'Recently deleted').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Nothing here')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('media-tile')).toHaveCount(1);
});

test('dragging an album changes the order that visitors see', async ({ page, backend }) => {
  const { owner, follower } = await createOwnerAndFollower(backend);
  for (const title of ['Older', 'Newer'])
    await owner.api.albums.createAlbum({ title, audience: { privacy: 'public' } });
  await openProfile(page, owner, owner);
  await openAlbums(page);
  await getButton(page, 'Reorder').click();
  const handle = getButton(page, 'Reorder Newer');
  await handle.hover();
  const { x, y } = await handle.boundingBox();

  await page.mouse.down();
  await expect(handle).toHaveAttribute('aria-busy', 'true');
  await page.mouse.move(x + 20, y + 130, { steps: 12 });
  await expect
    .poll(async () => (await getButton(page, 'Reorder Older').boundingBox()).y)
    .toBeLessThan(y + 20);
  await page.mouse.up();

  await expect
    .poll(async () =>
      (await follower.api.albums.listAlbums({ ownerId: owner.id })).items.map(({ title }) => title),
    )
    .toEqual(['Older', 'Newer']);
});

test('blocking removes the account’s posts from the screen and from the stored cache', async ({
  page,
  backend,
}) => {
  const { owner, follower } = await createOwnerAndFollower(backend);
  await publishPost(backend, owner, { files: [await createJpeg()], caption: 'Cached caption' });
  await signIn(page, follower);
  const isCaptionStored = () => page.evaluate(() => JSON.stringify(localStorage).includes('Cached caption'));
  await expect.poll(isCaptionStored).toBe(true);
  await getButton(page, new RegExp(`^${owner.handle}`)).click();
  // With the timeline unreachable, only a purge can remove the cached post.
  await page.route(/timeline\.listPosts/, (route) => route.abort());

  await getButton(page, 'Account options').click();
  await getButton(page, 'Block').click();
  await getButton(page, 'Block').click();

  await expect.poll(isCaptionStored).toBe(false);
  await expect(page.getByTestId('timeline-card')).toHaveCount(0);
});
