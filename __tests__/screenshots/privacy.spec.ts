import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  test,
} from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';

test.beforeEach(({ page }) => preparePhone(page));

async function openOwnProfile(page, handle = 'ridgeline') {
  await signIn(page, { handle });
  await openTab(page, 'Journal');
}

async function captureAfterTap(page, buttonName, screenName) {
  await getButton(page, buttonName).last().click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreen(page, screenName);
}

async function captureMenuScreen(page, label, screenName) {
  await getButton(page, 'More').click();
  await captureAfterTap(page, label, screenName);
}

test('albums', async ({ page }) => {
  await openOwnProfile(page);
  await page.getByRole('tab', { name: 'Albums' }).click();
  await expect(page.getByTestId('album-card').first()).toBeVisible();
  await captureScreen(page, 'albums/list');
  await captureAfterTap(page, 'Reorder', 'albums/reorder');
  await getButton(page, 'Back').click();
  await captureAfterTap(page, /^Portfolio/, 'albums/detail');
  await getButton(page, 'Album options').click();
  await captureAfterTap(page, 'Choose a cover', 'albums/cover');
  await page.keyboard.press('Escape');
  await getButton(page, 'Album options').click();
  await captureAfterTap(page, 'Edit album', 'albums/editor');
});

test('selection and editing', async ({ page }) => {
  await openOwnProfile(page);
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'edits/selection');
  await captureAfterTap(page, 'Move', 'edits/move');
  await page.keyboard.press('Escape');
  await captureAfterTap(page, 'Edit', 'edits/form');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Recently deleted').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'edits/recently-deleted');
});

test('audience picker', async ({ page }) => {
  await signIn(page, { handle: 'ridgeline' });
  await composePost(page, await Promise.all(['skyline', 'family:portrait'].map(readSeedPhoto)));
  await page.getByRole('radio', { name: 'Circle' }).click();
  await page.getByRole('checkbox', { name: /^Clients/ }).click();
  await captureScreen(page, 'audience/circles');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Individuals' }).click();
  await page.getByRole('checkbox', { name: /^Northlight/ }).click();
  await captureScreen(page, 'audience/individuals');
  await getButton(page, 'Done').click();
  await captureAfterTap(page, /^Captions and alt text/, 'audience/item-texts');
  await getButton(page, 'Done').click();
  await getButton(page, /^Album/).click();
  await page.getByRole('radio', { name: /^Client proofs/ }).click();
  await page.getByRole('radio', { name: 'Same as album' }).click();
  await captureScreen(page, 'audience/in-album');
});

test('circles and view as', async ({ page }) => {
  await openOwnProfile(page);
  await captureAfterTap(page, 'View as…', 'profile/view-as');
  await getButton(page, 'Back').click();
  await captureAfterTap(page, 'Circles', 'circles/list');
  await captureAfterTap(page, /^Clients/, 'circles/members');
  await captureAfterTap(page, 'Add members', 'circles/add-members');
});

test('fans', async ({ page }) => {
  await openOwnProfile(page, 'mara_v');
  await captureMenuScreen(page, 'Fans and requests', 'fans/list');
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(getButton(page, /^Approve/)).toBeVisible();
  await captureScreen(page, 'fans/requests');
});

test('empty states and blocks', async ({ page, backend }) => {
  await openOwnProfile(page, (await createMember(backend)).handle);
  await page.getByRole('tab', { name: 'Albums' }).click();
  await expect(getButton(page, 'New album')).toBeVisible();
  await captureScreen(page, 'albums/empty');
  await captureAfterTap(page, 'Circles', 'circles/empty');
  await getButton(page, 'Create a circle').click();
  await getField(page, 'Name').press('Enter');
  await captureScreen(page, 'circles/name');
  await page.goto('/journal/tomas');
  await getButton(page, 'Account options').click();
  await captureAfterTap(page, 'Block', 'blocks/confirm');
  await getButton(page, 'Block').click();
  await expect(page.getByText(/ is blocked$/)).toBeVisible();
  await page.goto('/settings');
  await captureAfterTap(page, 'Blocked accounts', 'blocks/list');
});
