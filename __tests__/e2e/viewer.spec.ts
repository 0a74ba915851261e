import { readFile } from 'node:fs/promises';
import {
  composePost,
  sendDoubleTap,
  expect,
  getButton,
  openTab,
  pinchFingers,
  signIn,
  submitPost,
  swipeFinger,
  test,
} from '@/__tests__/support/browserTest';
import { computeSha256, createJpeg, createJpegs } from '@/__tests__/support/images';
import { createMember, publishPost } from '@/dev/backend/members';

const SCREEN_CENTER = { x: 195, y: 422 };

async function openViewer(page, backend, files) {
  const member = await createMember(backend);
  await publishPost(backend, member, { files });
  await signIn(page, member);
  await openTab(page, 'Journal');
  await page.getByTestId('media-tile').first().click();
  await expect(page.getByTestId('viewer-media')).toBeVisible();
}

async function readViewerWidth(page) {
  return Math.round((await page.getByTestId('viewer-media').boundingBox()).width);
}

test('acceptance 03: a 1080×1920 photo is shown at 9:16 with nothing cut off', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await composePost(page, [await createJpeg({ width: 1080, height: 1920 })]);
  await submitPost(page);

  await page.getByTestId('media-tile').click();

  const viewerMedia = page.getByTestId('viewer-media');
  await expect(viewerMedia).toBeInViewport({ ratio: 1 });
  const { width, height } = await viewerMedia.boundingBox();
  expect(width / height).toBeCloseTo(9 / 16, 2);
  await expect(viewerMedia.locator('img').last()).toHaveJSProperty('naturalWidth', 1080);
  await expect(viewerMedia.locator('img').last()).toHaveJSProperty('naturalHeight', 1920);
});

test('acceptance 10: a double tap zooms in, and a swipe down then closes the viewer', async ({
  page,
  backend,
}) => {
  await openViewer(page, backend, [await createJpeg({ width: 1200, height: 900 })]);

  await sendDoubleTap(page, SCREEN_CENTER);
  await expect.poll(() => readViewerWidth(page)).toBe(975);
  await swipeFinger(page, { x: 195, y: 300 }, { x: 195, y: 640 });

  await expect(page.getByTestId('viewer-media')).toHaveCount(0);
});

test('a pinch zooms between 1× and 5×', async ({ page, backend }) => {
  await openViewer(page, backend, [await createJpeg({ width: 1200, height: 900 })]);

  await pinchFingers(page, SCREEN_CENTER, 15, 300);
  await expect.poll(() => readViewerWidth(page)).toBe(1950);
  await pinchFingers(page, SCREEN_CENTER, 150, 5);

  await expect.poll(() => readViewerWidth(page)).toBe(390);
});

test('a swipe up closes the viewer', async ({ page, backend }) => {
  await openViewer(page, backend, [await createJpeg()]);

  await swipeFinger(page, { x: 195, y: 520 }, { x: 195, y: 180 });

  await expect(page.getByTestId('viewer-media')).toHaveCount(0);
});

test('a sideways swipe shows the next item', async ({ page, backend }) => {
  await openViewer(page, backend, await createJpegs(3));

  await swipeFinger(page, { x: 340, y: 422 }, { x: 60, y: 422 });

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByTestId('viewer-media')).toBeInViewport({ ratio: 1 });
});

test('the owner saves an identical copy of the original', async ({ page, backend }) => {
  const file = await createJpeg();
  await openViewer(page, backend, [file]);
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'More').last().click();
  await getButton(page, 'Save original').click();

  expect(computeSha256(await readFile(await (await downloadPromise).path()))).toBe(computeSha256(file));
});

test('deleting the only item closes the viewer and empties the journal', async ({ page, backend }) => {
  await openViewer(page, backend, [await createJpeg()]);

  await getButton(page, 'More').last().click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByTestId('viewer-media')).toHaveCount(0);
  await expect(page.getByText('Start your journal')).toBeVisible();
});
