import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  submitPost,
  swipeFinger,
  test,
} from '@/__tests__/support/browserTest';
import { getCenter, openCapture, selectOption, selectTab } from '@/__tests__/support/captureSteps';
import { computeSha256, createJpeg, readPixel } from '@/__tests__/support/images';
import { createPlainImage, hasLowerRightMark } from '@/__tests__/support/pixelRegions';
import { createVideo } from '@/__tests__/support/recordings';
import { createMember, publishPost } from '@/dev/backend/members';
import { H264_OPTIONS } from '@/dev/media/generateRecording';

async function signInNewMember(page, backend) {
  const member = await createMember(backend);
  await signIn(page, member);
  return member;
}

/** Posts the draft of one item, and returns that item with a reader for its objects. */
async function postDraft(page, backend, member) {
  await submitPost(page);
  await expect(page.getByTestId('media-tile')).toBeVisible({ timeout: 90_000 });
  const [media] = (await member.api.media.listMedia({ ownerId: member.id })).items;
  const readObject = async (key) => buffer(await backend.services.objectStore.readObject(key));
  return {
    media,
    display: await readObject(media.renditions.display.key),
    original: await readObject(media.ownerDetails.originalKey),
  };
}

function readPosition(page) {
  return page
    .getByTestId('viewer-media')
    .locator('video')
    .evaluate((video) => video.currentTime);
}

async function openPostedVideo(page, backend) {
  const member = await createMember(backend);
  const file = await createVideo({
    durationSec: 200,
    picture: 'color=s=64x36:r=2',
    options: `${H264_OPTIONS} -g 2`,
  });
  await publishPost(backend, member, { kind: 'video', files: [file] });
  await signIn(page, member);
  await openTab(page, 'Journal');
  await expect(page.getByTestId('media-tile')).toContainText('3:20');
  await page.getByTestId('media-tile').click();
}

test('acceptance 04: recording stops at 10:00 and the clip is offered for posting', async ({
  page,
  backend,
}) => {
  await page.clock.install();
  const member = await signInNewMember(page, backend);
  await openCapture(page, 'Video');
  await getButton(page, 'Record video').click();
  await expect(page.getByText(/^00:\d\d \/ 10:00$/)).toBeVisible();

  await page.clock.fastForward('05:00');
  await expect(page.getByText(/^05:\d\d \/ 10:00$/)).toBeVisible();
  await page.clock.fastForward('05:00');

  await expect(getButton(page, 'Post 1 video')).toBeVisible();
  expect((await postDraft(page, backend, member)).media.kind).toBe('video');
});

test('an audio recording posts and plays', async ({ page, backend }) => {
  const member = await signInNewMember(page, backend);
  await openCapture(page, 'Audio');
  await getButton(page, 'Record audio').click();
  await expect(page.getByText(/^00:(0[2-9]|[1-5]\d) \/ 10:00$/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await postDraft(page, backend, member);

  await getButton(page, 'Recording').click();

  await expect.poll(() => readPosition(page)).toBeGreaterThan(0);
});

test('a library video that is larger than one part arrives byte for byte', async ({ page, backend }) => {
  const member = await signInNewMember(page, backend);
  const file = await createVideo({
    picture: 'nullsrc=s=640x360:r=25,noise=alls=100:allf=t',
    durationSec: 2,
    options: `${H264_OPTIONS} -qp 8`,
  });
  await composePost(page, [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer: file }]);

  const { original } = await postDraft(page, backend, member);

  expect([file.length > 8_000_000, computeSha256(original)]).toEqual([true, computeSha256(file)]);
});

test('the scrubber moves a playing video', async ({ page, backend }) => {
  await openPostedVideo(page, backend);
  await expect.poll(() => readPosition(page)).toBeGreaterThan(0);

  const slider = page.getByRole('slider', { name: 'Position' });
  const center = await getCenter(slider);
  await swipeFinger(page, { ...center, x: center.x - 50 }, { ...center, x: center.x + 20 });

  await expect.poll(() => readPosition(page)).toBeGreaterThan(100);
});

test('a booth strip with a retaken frame goes through the editor and posts as one image', async ({
  page,
  backend,
}) => {
  const member = await signInNewMember(page, backend);
  await openCapture(page, 'Booth');
  await selectOption(page, 'Duo, 2 frames');
  await getButton(page, 'Start the booth').click();
  await getButton(page, 'Retake frame 1').click();
  await expect(getButton(page, 'Retake frame 1')).toBeHidden();
  await selectOption(page, 'Black');
  await getButton(page, 'Next').click();
  await expect(page.getByTestId('editor-picture')).toBeVisible();
  await getButton(page, 'Next').click();

  const { media, display } = await postDraft(page, backend, member);

  expect([media.kind, media.width, media.height, await readPixel(display, 10, 10)]).toEqual([
    'strip',
    1560,
    2340,
    [0, 0, 0],
  ]);
});

test('an edited photo posts at full resolution with its watermark, and reverts to its original', async ({
  page,
  backend,
}) => {
  const member = await signInNewMember(page, backend);
  const file = await sharp(await createPlainImage('white', 3000, 2400))
    .jpeg()
    .toBuffer();
  await composePost(page, [file]);
  await getButton(page, 'Edit photo 1').click();
  await selectTab(page, 'Hide');
  await getButton(page, 'Add box').click();
  await selectTab(page, 'Crop');
  await selectOption(page, '1:1');
  await selectTab(page, 'Watermark');
  await page.getByRole('switch', { name: 'Watermark' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Edited')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Watermark' })).toBeChecked();

  const { media, display, original } = await postDraft(page, backend, member);

  // The box is cut away, so only the watermark differs from white.
  const withoutBox = await sharp(display)
    .extract({ left: 0, top: 1600, width: 2400, height: 800 })
    .extend({ top: 1600, background: 'white' })
    .toBuffer();
  expect([media.width, media.height, await readPixel(display, 1200, 1200)]).toEqual([2400, 2400, [0, 0, 0]]);
  expect([await hasLowerRightMark(withoutBox, 255), computeSha256(original)]).toEqual([
    true,
    computeSha256(file),
  ]);

  await page.getByTestId('media-tile').click();
  await getButton(page, 'More').last().click();
  await getButton(page, 'Revert to original').click();
  await getButton(page, 'Revert').click();
  await expect
    .poll(async () => Math.round((await page.getByTestId('viewer-media').boundingBox()).height))
    .toBe(312);
});

test('a photo whose edits were undone is posted without a derived file', async ({ page, backend }) => {
  const member = await signInNewMember(page, backend);
  await composePost(page, [await createJpeg({ width: 800, height: 600 })]);
  await getButton(page, 'Edit photo 1').click();
  await selectTab(page, 'Meme');
  await getField(page, 'Top text').fill('HELLO');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Done').click();

  expect((await postDraft(page, backend, member)).media.ownerDetails.isEdited).toBe(false);
});
