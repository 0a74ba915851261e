import { test as baseTest, expect } from '@playwright/test';
import { listMissingIndexes } from './indexes';
import { InProcessBackend } from '@/dev/backend/InProcessBackend';
import { getTestEmail, TEST_PASSWORD } from '@/dev/backend/members';
import { getBasePort, getDevInstance, TEST_BASE_PORT } from '@/dev/instance';
import { setEmulatorVariables } from '@/dev/processes/emulators';
import { writeStoreMode } from '@/dev/storage/storeMode';

export { expect };

const instance = getDevInstance(getBasePort(TEST_BASE_PORT));

/** The browser logs these itself, for requests that a test makes fail on purpose. */
const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection|Could not reach Cloud Firestore/;

export function setStoreMode(mode) {
  writeStoreMode(instance.objectDirectory, mode);
}

function collectErrors(page, errors) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

export const test = baseTest.extend({
  /** The API in this process, on the app's emulators, for arranging and inspecting data. */
  backend: [
    async ({}, provide) => {
      setEmulatorVariables(instance);
      const backend = new InProcessBackend(instance);
      await provide(backend);
      await backend.close();
      expect(await listMissingIndexes(instance.projectId)).toEqual([]);
    },
    { scope: 'worker' },
  ],

  /** Fails any test whose pages log an error. */
  pageErrors: [
    async ({ page }, provide) => {
      const errors = [];
      collectErrors(page, errors);
      await provide(errors);
      setStoreMode('normal');
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A page with its own storage, for a second member. */
  secondPage: async ({ browser, pageErrors }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    collectErrors(page, pageErrors);
    await provide(page);
    await context.close();
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function submitSignIn(page, handle) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(getTestEmail(handle));
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
}

/** Signs in through the form and waits for the tab bar. */
export async function signIn(page, { handle }) {
  await page.goto('/');
  await submitSignIn(page, handle);
  await expect(page.getByTestId('tab-Timeline')).toBeVisible();
}

export function openTab(page, name) {
  return page.getByTestId(`tab-${name}`).click();
}

/** Taps the button that opens the library picker, and picks `files`: JPEG buffers or Playwright file payloads. */
export async function pickFiles(page, buttonName, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooserPromise
  ).setFiles(
    files.map((file, index) =>
      Buffer.isBuffer(file) ? { name: `IMG_${index}.jpg`, mimeType: 'image/jpeg', buffer: file } : file,
    ),
  );
}

/** Opens Compose with `files` in the draft. */
export async function composePost(page, files) {
  await getButton(page, 'New post').click();
  await pickFiles(page, 'Choose from library', files);
  await expect(getButton(page, /^Post \d/)).toBeVisible();
}

export async function submitPost(page) {
  await getButton(page, /^Post \d/).click();
}

/** Drags one finger between two points. */
export async function swipeFinger(page, from, to) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= stepCount; step += 1) {
    const point = {
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves two fingers, above and below `center`, from `startOffset` to `endOffset` points away from it. */
export async function pinchFingers(page, center, startOffset, endOffset) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 30;
  for (let step = 0; step <= stepCount; step += 1) {
    const offset = startOffset + ((endOffset - startOffset) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((distance, id) => ({ id, x: center.x, y: center.y + distance })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The events are sent without waiting for each other, so a busy machine cannot stretch the gap between the taps. */
export async function sendDoubleTap(page, point) {
  const session = await page.context().newCDPSession(page);
  const press = { type: 'touchStart', touchPoints: [point] };
  const release = { type: 'touchEnd', touchPoints: [] };
  await Promise.all(
    [press, release, press, release].map((event) => session.send('Input.dispatchTouchEvent', event)),
  );
}
