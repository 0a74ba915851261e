import { getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';

test('journal navigation', async ({ page }) => {
  await preparePhone(page);
  await signIn(page, { handle: 'ridgeline' });
  await openTab(page, 'Journal');
  await getButton(page, 'Calendar').click();
  await captureScreen(page, 'journal/calendar');
  await getButton(page, 'Previous month').click();
  await getButton(page, /^Go to/).click();
  await captureScreen(page, 'journal/earlier-month');
  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Videos' }).click();
  await getField(page, 'Keyword').fill('glacier');
  await captureScreen(page, 'journal/filters');
  await getButton(page, 'Show posts').click();
  await captureScreen(page, 'journal/no-matches');
});
