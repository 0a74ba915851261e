import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';

test.beforeEach(({ page }) => preparePhone(page));

test('timeline and viewer', async ({ page, context }) => {
  await signIn(page, { handle: 'ridgeline' });
  await expect(page.getByTestId('timeline-card').first()).toBeVisible();
  await captureScreen(page, 'timeline/posts');
  await page.getByTestId('media-tile').nth(1).click();
  await captureScreen(page, 'viewer/photo');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await captureScreen(page, 'timeline/offline');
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
});

test('visited journal', async ({ page }) => {
  await signIn(page, { handle: 'inkwell' });
  await page.goto('/journal/ridgeline');
  await expect(getButton(page, /^Photo/).first()).toBeVisible();
  await captureScreen(page, 'journal/visitor');
  await page.goto('/journal/no_such_handle');
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'journal/unavailable');
  await breakProcedure(page, 'getProfile', 'hang');
  await page.goto('/journal/tomas');
  await expect(page.getByText('@tomas')).toBeVisible();
  await captureScreen(page, 'journal/loading');
});
