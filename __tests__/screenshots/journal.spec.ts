import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember, publishPost } from '@/dev/backend/members';
import { createPhotoWithDetails } from '@/dev/seed/seedMediaKinds';

test.beforeEach(({ page }) => preparePhone(page));

test('timeline and viewer', async ({ page, context }) => {
  await signIn(page, { handle: 'ridgeline' });
  await expect(page.getByTestId('timeline-card').first()).toBeVisible();
  await captureScreen(page, 'timeline/posts');
  await getButton(page, 'Post options').first().click();
  await captureScreen(page, 'timeline/menu');
  await page.keyboard.press('Escape');
  await page.getByTestId('media-tile').nth(1).click();
  await captureScreen(page, 'viewer/photo');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await captureScreen(page, 'timeline/offline');
});

test('a timeline card with an exposure', async ({ page, backend }) => {
  const [owner, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: owner.id });
  await publishPost(backend, owner, {
    files: [await createPhotoWithDetails()],
    caption: 'The reading room.',
  });
  await signIn(page, follower);
  await expect(page.getByText('23 mm · f/5.6 · 1/60')).toBeVisible();
  await captureScreen(page, 'timeline/exposure');
});

test('own journal', async ({ page }) => {
  await signIn(page, { handle: 'ridgeline' });
  await openTab(page, 'Journal');
  await expect(page.getByRole('heading', { name: /Today|Yesterday/ }).first()).toBeVisible();
  await captureScreen(page, 'journal/own');
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'journal/edit-profile');
  await getField(page, 'Name').fill('');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'journal/discard-changes');
  await getButton(page, 'Discard').click();
  await getButton(page, /^Photo/)
    .first()
    .click();
  await getButton(page, 'More').last().click();
  await captureScreen(page, 'viewer/owner-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'viewer/delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Who liked').click();
  await expect(getButton(page, /^Northlight, /)).toBeVisible();
  await captureScreen(page, 'viewer/likers');
});

test('visited journal', async ({ page }) => {
  await signIn(page, { handle: 'inkwell' });
  await page.goto('/journal/ridgeline');
  await expect(getButton(page, /^Photo/).first()).toBeVisible();
  await captureScreen(page, 'journal/visitor');
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(getButton(page, /^Winter print sale/)).toBeVisible();
  await captureScreen(page, 'journal/events');
  await page.goto('/journal/no_such_handle');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'journal/unavailable');
  await breakProcedure(page, 'getProfile', 'hang');
  await page.goto('/journal/tomas');
  await expect(page.getByText('@tomas')).toBeVisible();
  await captureScreen(page, 'journal/loading');
});
