import { expect, getButton, signIn, test } from '@/__tests__/support/browserTest';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';

test('client downloads', async ({ page }) => {
  await preparePhone(page);
  await signIn(page, { handle: 'inkwell' });
  await page.goto('/journal/ridgeline');
  await page.getByRole('tab', { name: 'Albums' }).click();
  await getButton(page, /^Client proofs/).click();
  await getButton(page, 'Select').click();
  await page.getByTestId('media-tile').last().click();
  await captureScreen(page, 'downloads/selection');
  await getButton(page, 'Save to library').click();
  await expect(page.getByText('1 of 1 saved')).toBeVisible();
  await captureScreen(page, 'downloads/saved');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save all').click();
  await captureScreen(page, 'downloads/save-all');
  const restoreProcedure = await breakProcedure(page, 'prepareDownload', 'fail');
  await getButton(page, 'Save to library').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'downloads/error');
  await getButton(page, 'Done').click();
  await restoreProcedure();

  await breakProcedure(page, 'prepareDownload', 'hang');
  await page.getByTestId('media-tile').last().click();
  await getButton(page, 'More').last().click();
  await getButton(page, 'Save to library').click();
  await captureScreen(page, 'downloads/saving');
});
