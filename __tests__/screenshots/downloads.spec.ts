import { expect, getButton, signIn, test } from '@/__tests__/support/browserTest';
import { createAudio } from '@/__tests__/support/recordings';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember, publishPost } from '@/dev/backend/members';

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

test('an audio download', async ({ page, backend }) => {
  const owner = await createMember(backend);
  const { albumId } = await owner.api.albums.createAlbum({
    title: 'Interviews',
    audience: { privacy: 'public' },
    isDownloadEnabled: true,
  });
  const { mediaIds } = await publishPost(backend, owner, {
    kind: 'audio',
    files: [await createAudio()],
    albumId,
  });
  await preparePhone(page);
  await signIn(page, { handle: 'inkwell' });
  await page.goto(`/media/${mediaIds[0]}`);
  await getButton(page, 'More').click();
  await getButton(page, 'Save to a folder').click();
  await expect(page.getByText('1 of 1 saved')).toBeVisible();
  await captureScreen(page, 'downloads/audio');
});
