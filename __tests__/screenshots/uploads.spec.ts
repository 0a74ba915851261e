import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  setStoreMode,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';

const PHOTO_NAMES = [
  'skyline',
  'architecture:portrait',
  'city-night-01',
  'coffeeshop:square',
  'city-day-02',
  'senior-yoga',
  'city-day-01',
];

test.beforeEach(({ page }) => preparePhone(page));

test('compose and uploads', async ({ page, context, backend }) => {
  await signIn(page, await createMember(backend));
  await openTab(page, 'Journal');
  await expect(page.getByText('Start your journal')).toBeVisible();
  await captureScreen(page, 'journal/empty');

  await composePost(
    page,
    [Buffer.from('not a photo'), ...(await Promise.all(PHOTO_NAMES.map(readSeedPhoto)))].reverse(),
  );
  await getField(page, 'Caption').fill('Market morning, then lunch.');
  await getButton(page, 'Add keywords').click();
  await getField(page, 'Keywords').fill('City, #walks');
  await captureScreen(page, 'compose/keywords');
  await getButton(page, 'Add').click();
  await captureScreen(page, 'compose/draft');

  await context.setOffline(true);
  await submitPost(page);
  await captureScreen(page, 'journal/queued-offline');
  setStoreMode('slow');
  await context.setOffline(false);
  await getButton(page, /^Uploads: /).click();
  await captureScreen(page, 'uploads/progress');
  setStoreMode('fail');
  await expect(getButton(page, 'Retry all')).toBeVisible();
  await captureScreen(page, 'uploads/failed');
});
