import sharp from 'sharp';
import { expect, getButton, signIn, test } from '@/__tests__/support/browserTest';
import { createJpegs } from '@/__tests__/support/images';
import { createAudio } from '@/__tests__/support/recordings';
import { createMember, publishPost } from '@/dev/backend/members';

/** Posts `options` to an album with downloads on, and saves all of it as another member. */
async function saveAlbum(page, backend, options) {
  const owner = await createMember(backend);
  const { albumId } = await owner.api.albums.createAlbum({
    title: 'Proofs',
    audience: { privacy: 'public' },
    isDownloadEnabled: true,
  });
  await publishPost(backend, owner, { ...options, albumId });
  await signIn(page, await createMember(backend));
  await page.goto(`/journal/${owner.handle}`);
  await page.getByRole('tab', { name: 'Albums' }).click();
  await getButton(page, /^Proofs/).click();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));

  await getButton(page, 'Save all').click();
  await getButton(page, 'Save to library').click();
  return downloads;
}

test('a visitor saves a whole album at full resolution', async ({ page, backend }) => {
  const files = await createJpegs(2, { width: 3000, height: 2000 });

  const downloads = await saveAlbum(page, backend, { files });

  await expect(page.getByText('2 of 2 saved')).toBeVisible();
  await expect.poll(() => downloads.length).toBe(2);
  expect(await sharp(await downloads[1].path()).metadata()).toMatchObject({ width: 3000, height: 2000 });
});

test('a visitor saves an album’s audio', async ({ page, backend }) => {
  const downloads = await saveAlbum(page, backend, { kind: 'audio', files: [await createAudio()] });

  await expect(page.getByText('1 of 1 saved')).toBeVisible();
  await expect.poll(() => downloads[0]?.suggestedFilename()).toMatch(/\.m4a$/);
});
