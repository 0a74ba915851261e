import { expect, getButton } from './browserTest';

/** Opens Capture in a mode and waits until Chromium's test camera has a picture. */
export async function openCapture(page, modeName = 'Photo') {
  await page.context().grantPermissions(['camera', 'microphone', 'geolocation']);
  await getButton(page, 'New post').click();
  await selectTab(page, modeName);
  if (modeName !== 'Audio') await waitForCamera(page);
}

export function waitForCamera(page) {
  return expect
    .poll(() =>
      page
        .getByTestId('camera-preview')
        .locator('video')
        .evaluate((video) => video.readyState),
    )
    .toBe(4);
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
