import { expect, getButton, getField, test } from '@/__tests__/support/browserTest';
import { breakProcedure, captureScreen, preparePhone } from '@/__tests__/support/screenshots';
import { createUniqueHandle, getTestEmail, TEST_PASSWORD } from '@/dev/backend/members';

test.beforeEach(({ page }) => preparePhone(page));

test('sign-up', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'auth/welcome');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth/sign-up');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth/sign-up-errors');

  const handle = createUniqueHandle();
  await getField(page, 'E-mail').fill(getTestEmail(handle));
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getField(page, 'Handle').fill('ridgeline');
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Choose your handle')).toBeVisible();
  await captureScreen(page, 'auth/claim-handle');

  await getField(page, 'Handle').fill(handle);
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Photo library')).toBeVisible();
  await captureScreen(page, 'auth/primer');

  const restoreProcedure = await breakProcedure(page, 'listPosts', 'fail');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'timeline/error');
  await restoreProcedure();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Follow accounts to fill your timeline')).toBeVisible();
  await captureScreen(page, 'timeline/empty');
});

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill('someone@example.com');
  await getField(page, 'Password').fill('incorrect');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth/sign-in-error');
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'auth/reset-password');
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'auth/reset-password-sent');
});
