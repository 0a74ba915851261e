import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';

test.beforeEach(async ({ page }) => {
  await preparePhone(page);
  await signIn(page, { handle: 'ridgeline' });
});

test('search', async ({ page }) => {
  await openTab(page, 'Search');
  await expect(page.getByTestId('search-result').first()).toBeVisible();
  await captureScreen(page, 'search/suggestions');
  await getButton(page, 'Filters').click();
  await getField(page, 'City').fill('mila');
  await expect(getButton(page, 'Milan, Italy')).toBeVisible();
  await captureScreen(page, 'search/filters');
  await getButton(page, 'Milan, Italy').click();
  await page.getByRole('radio', { name: '50 km', exact: true }).click();
  await getButton(page, 'Show accounts').click();
  await captureScreen(page, 'search/results');
  await getField(page, 'Name, handle or keyword').fill('qqqq');
  await expect(page.getByText('No accounts match')).toBeVisible();
  await captureScreen(page, 'search/empty');
});

test('messages', async ({ page, context }) => {
  await getButton(page, /^Messages/).click();
  await expect(getButton(page, /^Northlight, /).last()).toBeVisible();
  await captureScreen(page, 'messages/inbox');
  await getButton(page, 'New message').click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  await captureScreen(page, 'messages/new');
  await page.keyboard.press('Escape');
  await getButton(page, /^Northlight, You/).click();
  await expect(page.getByText('Shared post')).toBeVisible();
  await captureScreen(page, 'messages/conversation');
  await context.setOffline(true);
  await getField(page, 'Message').fill('Sending it tonight. هل وصلتك الصور؟');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'messages/offline');
  await context.setOffline(false);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: /^Requests/ }).click();
  await getButton(page, /^Priya Nair, /).click();
  await expect(getButton(page, 'Delete request')).toBeVisible();
  await captureScreen(page, 'messages/request');
});

test('activity and comments', async ({ page }) => {
  await getButton(page, /^Activity/).click();
  await expect(page.getByText(/commented on your post/).first()).toBeVisible();
  await captureScreen(page, 'activity/list');
  await page
    .getByText(/commented on your post/)
    .first()
    .click();
  await expect(getField(page, 'Add a comment')).toBeVisible();
  await captureScreen(page, 'activity/comments');
  await getButton(page, 'Back').click();
  await getButton(page, 'Notification settings').click();
  await captureScreen(page, 'settings/notifications');
});

test('share and report', async ({ page }) => {
  await page.getByTestId('media-tile').first().click();
  await getButton(page, 'Share').click();
  await captureScreen(page, 'share/menu');
  await getButton(page, 'Send in a message').click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'share/message');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Share').click();
  await getButton(page, 'Share to a circle').click();
  await captureScreen(page, 'share/circle');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await getButton(page, 'Share').click();
  await getButton(page, 'Add to an album').click();
  await captureScreen(page, 'share/album');
  await page.keyboard.press('Escape');
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Stolen work' }).click();
  await captureScreen(page, 'share/report');
  await getButton(page, 'Send report').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'share/report-sent');
});
