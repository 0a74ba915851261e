import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  pickFiles,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { createJpeg, createJpegs } from '@/__tests__/support/images';
import { createMember, publishPost } from '@/dev/backend/members';

test('a post made in the app reaches a fan’s timeline as one card', async ({ page, secondPage, backend }) => {
  const owner = await createMember(backend);
  const follower = await createMember(backend);
  await follower.api.follows.followAccount({ accountId: owner.id });
  await signIn(page, owner);

  await composePost(page, await createJpegs(2));
  await getField(page, 'Caption').fill('For my fans');
  await page.getByRole('radio', { name: 'Fans' }).click();
  await submitPost(page);
  await expect.poll(async () => (await follower.api.timeline.listPosts({})).items[0]?.mediaCount).toBe(2);
  await signIn(secondPage, follower);

  await expect(secondPage.getByTestId('timeline-card')).toHaveCount(1);
  await expect(secondPage.getByTestId('timeline-card')).toContainText('For my fans');
});

test('becoming a fan fills the timeline with earlier posts', async ({ page, backend }) => {
  const owner = await createMember(backend);
  await publishPost(backend, owner, { files: [await createJpeg()], caption: 'An earlier post' });
  await signIn(page, await createMember(backend));

  await openTab(page, 'Search');
  await getField(page, 'Name, handle or keyword').fill(`@${owner.handle.toUpperCase()}`);
  await getButton(page, `Become a fan of ${owner.handle}`).click();
  await openTab(page, 'Timeline');

  await expect(page.getByTestId('timeline-card')).toContainText('An earlier post');
});

test('after a restart without a server, the cached timeline shows under the Offline banner', async ({
  page,
  backend,
}) => {
  await signIn(page, { handle: 'priya' });
  await expect(page.getByTestId('timeline-card').first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('previewMedia')))
    .toBe(true);

  // The preview's own bundle must still load, so only the backend is cut off.
  await page.route(
    (url) => url.protocol === 'http:' && url.port !== String(backend.instance.ports.metro),
    (route) => route.abort(),
  );
  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('timeline-card').first()).toBeVisible();
});

test('a launch shows the cached timeline before any response arrives', async ({ page, backend }) => {
  await signIn(page, { handle: 'priya' });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage).includes('previewMedia')))
    .toBe(true);

  await page.route(
    (url) => url.protocol === 'http:' && url.port !== String(backend.instance.ports.metro),
    () => undefined,
  );
  await page.reload();

  await expect(page.getByTestId('timeline-card').first()).toBeVisible();
});

test('an edited profile shows its new name, website and photo', async ({ page, backend }) => {
  const member = await createMember(backend);
  await signIn(page, member);
  await openTab(page, 'Journal');
  await getButton(page, 'Edit profile').click();

  await pickFiles(page, 'Add photo', [await createJpeg()]);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getField(page, 'Name').fill('  Zoë 📷 ');
  await getField(page, 'Website').fill('Example.COM/Work');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Zoë 📷' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'example.com/Work' })).toBeVisible();
});

test('a post’s menu blocks its owner and removes the card', async ({ page, backend }) => {
  const [owner, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: owner.id });
  await publishPost(backend, owner, { files: [await createJpeg()] });
  await signIn(page, follower);

  await getButton(page, 'Post options').click();
  await getButton(page, 'Block').click();
  await expect(page.getByText(`Block ${owner.handle}?`)).toBeVisible();
  await getButton(page, 'Block').click();

  await expect(page.getByText('Follow accounts to fill your timeline')).toBeVisible();
});
