import { randomUUID } from 'node:crypto';
import {
  composePost,
  expect,
  getButton,
  openTab,
  pickFiles,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { selectTab, waitForCamera } from '@/__tests__/support/captureSteps';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember, publishPost } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';

const MISSING_ID = randomUUID();

/** Screens that a link opens, with the procedures that they wait for. */
const LINKED_SCREENS = {
  album: { path: `/albums/${MISSING_ID}`, procedure: 'getAlbum' },
  viewer: { path: `/media/${MISSING_ID}`, procedure: 'getMedia' },
  comments: { path: `/comments/${MISSING_ID}`, procedure: '(getMedia|listComments)' },
  event: { path: `/events/${MISSING_ID}`, procedure: 'getEvent' },
  broadcast: { path: `/live/${MISSING_ID}`, procedure: 'getBroadcast' },
  conversation: { path: `/messages/${MISSING_ID}`, procedure: 'getRecipient' },
};

const LIST_SCREENS = {
  search: { path: '/search', procedure: 'findAccounts' },
  events: { path: '/events', procedure: 'listEvents' },
  journal: { path: '/journal', procedure: 'listMedia' },
  activity: { path: '/activity', procedure: 'listNotifications' },
  fans: { path: '/fans', procedure: 'listFollowers' },
};

test.beforeEach(({ page }) => preparePhone(page));

async function waitUntilLoaded(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

test('loading', async ({ page, backend }) => {
  await breakProcedure(page, 'listPosts', 'hang');
  await signIn(page, await createMember(backend));
  await captureScreen(page, 'loading/timeline');
  await page.unrouteAll();
  for (const [name, { path, procedure }] of Object.entries({ ...LINKED_SCREENS, ...LIST_SCREENS })) {
    const restoreProcedure = await breakProcedure(page, procedure, 'hang');
    await page.goto(path);
    await expect(page.getByRole('progressbar').or(page.getByText('Connecting…')).last()).toBeVisible();
    await captureScreen(page, `loading/${name}`);
    await restoreProcedure();
  }
});

test('errors', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  for (const [name, { path, procedure }] of Object.entries({ ...LINKED_SCREENS, ...LIST_SCREENS })) {
    const restoreProcedure = await breakProcedure(page, procedure, 'fail');
    await page.goto(path);
    await expect(getButton(page, 'Retry').last()).toBeVisible();
    await captureScreen(page, `error/${name}`);
    await restoreProcedure();
  }
});

test('no longer available', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  for (const [name, { path }] of Object.entries(LINKED_SCREENS)) {
    await page.goto(path);
    await expect(page.getByText('No longer available')).toBeVisible();
    await captureScreen(page, `unavailable/${name}`);
  }
});

test('empty', async ({ page, backend }) => {
  const [member, otherMember] = [await createMember(backend), await createMember(backend)];
  const { albumId } = await member.api.albums.createAlbum({ title: 'Coast', audience: { privacy: 'fans' } });
  const { mediaIds } = await publishPost(backend, member, { files: [await readSeedPhoto('skyline')] });
  await signIn(page, member);
  const paths = {
    events: '/events',
    activity: '/activity',
    inbox: '/messages',
    conversation: `/messages/${otherMember.id}`,
    fans: '/fans',
    album: `/albums/${albumId}`,
    comments: `/comments/${mediaIds[0]}`,
    'visited-journal': `/journal/${otherMember.handle}`,
    compose: '/compose',
    uploads: '/uploads',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(path);
    await waitUntilLoaded(page);
    await captureScreen(page, `empty/${name}`);
  }
  await page.goto('/settings');
  await getButton(page, 'Blocked accounts').click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'empty/blocked-accounts');
  await page.goto('/journal');
  await getButton(page, 'More').click();
  await getButton(page, 'Recently deleted').click();
  await waitUntilLoaded(page);
  await captureScreen(page, 'empty/recently-deleted');
});

test('offline', async ({ page, context, backend }) => {
  const member = await createMember(backend);
  await member.api.albums.createAlbum({ title: 'Coast', audience: { privacy: 'fans' } });
  await signIn(page, member);
  await openTab(page, 'Journal');
  await selectTab(page, 'Albums');
  await getButton(page, /^Coast/).click();
  await getButton(page, 'Post to this album').click();
  await context.setOffline(true);
  await pickFiles(
    page,
    'Choose from library',
    await Promise.all(['skyline', 'family:portrait'].map(readSeedPhoto)),
  );
  await expect(getButton(page, 'Post 2 photos')).toBeVisible();
  await captureScreen(page, 'offline/compose');
  await submitPost(page);
  await captureScreen(page, 'offline/album');
  await getButton(page, /^Not posted yet/)
    .first()
    .click();
  await captureScreen(page, 'offline/uploads');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  for (const tabName of ['Search', 'Events']) {
    await openTab(page, tabName);
    await captureScreen(page, `offline/${tabName.toLowerCase()}`);
  }
  await openTab(page, 'Timeline');
  for (const name of ['Activity', 'Messages']) {
    await getButton(page, name).click();
    await captureScreen(page, `offline/${name.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }
});

test('refused permissions', async ({ page, context, backend }) => {
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await signIn(page, await createMember(backend));
  await getButton(page, 'New post').click();
  await waitForCamera(page);
  await selectTab(page, 'Video');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'refused/microphone');
  await getButton(page, 'Close').click();

  await openTab(page, 'Search');
  await getButton(page, 'Filters').click();
  await getButton(page, /my location/i).click();
  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'refused/search-location');
  await page.keyboard.press('Escape');

  await composePost(page, [await readSeedPhoto('skyline')]);
  await getButton(page, 'Location, None').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'refused/post-location');
});
