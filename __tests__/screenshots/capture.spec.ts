import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  swipeFinger,
  test,
} from '@/__tests__/support/browserTest';
import {
  getCenter,
  openCapture,
  selectOption,
  selectTab,
  waitForCamera,
} from '@/__tests__/support/captureSteps';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createMember } from '@/dev/backend/members';
import { readSeedPhoto } from '@/dev/seed/seedPhotos';

test.beforeEach(({ page }) => preparePhone(page));

test('capture', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await getButton(page, 'New post').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'capture/refused');
  await getButton(page, 'Close').click();

  await openCapture(page);
  await captureScreen(page, 'capture/photo');
  await selectTab(page, 'Video');
  await getButton(page, 'Record video').click();
  await expect(page.getByText('00:02 / 10:00')).toBeVisible();
  await captureScreen(page, 'capture/video');
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Close').click();

  await openCapture(page, 'Audio');
  await captureScreen(page, 'capture/audio');
  await getButton(page, 'Record audio').click();
  await expect(page.getByText('00:03 / 10:00')).toBeVisible();
  await captureScreen(page, 'capture/audio-recording');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Post 2 items')).toBeVisible();
  await captureScreen(page, 'compose/recordings');
});

test('booth', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await openCapture(page, 'Booth');
  await waitForCamera(page);
  await captureScreen(page, 'booth/templates');
  await getButton(page, 'Start the booth').click();
  await expect(page.getByText('Shot 2 of 4')).toBeVisible();
  await captureScreen(page, 'booth/countdown');
  await getField(page, 'Caption on the strip').fill('Lisbon, January');
  await selectOption(page, 'Pink');
  await captureScreen(page, 'booth/review');
});

test('editor', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await composePost(page, [await readSeedPhoto('friends'), await readSeedPhoto('skyline:portrait')]);
  await getButton(page, 'Edit photo 1').click();
  await selectOption(page, 'Golden');
  await captureScreen(page, 'editor/looks');
  await selectTab(page, 'Adjust');
  await page.getByRole('slider', { name: 'Contrast' }).tap({ position: { x: 160, y: 20 } });
  await captureScreen(page, 'editor/adjust');
  await selectTab(page, 'Text');
  await getButton(page, 'Add text').click();
  await getField(page, 'Your text').fill('Zoë <b>&% مرحبا שלום 写真');
  await selectOption(page, 'Amber');
  await captureScreen(page, 'editor/text');
  await selectTab(page, 'Meme');
  await getField(page, 'Top text').fill('WHEN THE LIGHT IS FINALLY RIGHT AND EVERYONE IS HERE');
  await getField(page, 'Bottom text').fill('BATTERY: 1%');
  await captureScreen(page, 'editor/meme');
  await selectTab(page, 'Hide');
  await getButton(page, 'Add box').click();
  const boxCenter = await getCenter(getButton(page, 'Box 1'));
  await swipeFinger(page, boxCenter, { x: boxCenter.x + 80, y: boxCenter.y + 30 });
  await captureScreen(page, 'editor/hide');
  await selectTab(page, 'Crop');
  await selectOption(page, '4:5');
  await captureScreen(page, 'editor/crop');
  await selectTab(page, 'Resize');
  await captureScreen(page, 'editor/resize');
  await selectTab(page, 'Watermark');
  await page.getByRole('switch', { name: 'Watermark' }).last().click();
  await captureScreen(page, 'editor/watermark');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Edited')).toBeVisible();
  await captureScreen(page, 'compose/edited');
});

test('playback and photo details', async ({ page }) => {
  await signIn(page, { handle: 'ridgeline' });
  await openTab(page, 'Journal');
  await getButton(page, /^Video: /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'journal/recordings');
  for (const [name, label] of [
    ['video', /^Video: /],
    ['audio', /^Recording: /],
    ['details', /^Photo: Ten minutes/],
  ]) {
    await getButton(page, label).last().click();
    await captureScreen(page, `viewer/${name}`);
    if (name !== 'details') await getButton(page, 'Close').click();
  }
  await getButton(page, 'More').last().click();
  await captureScreen(page, 'viewer/owner-menu');
});
