import {
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  submitSignIn,
  test,
} from '@/__tests__/support/browserTest';
import { createJpeg } from '@/__tests__/support/images';
import {
  createMember,
  createUniqueHandle,
  getTestEmail,
  publishPost,
  TEST_PASSWORD,
} from '@/dev/backend/members';

async function submitSignUp(page, email, handleText) {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getField(page, 'Handle').fill(handleText);
  await page.getByRole('radio', { name: 'Photographer' }).click();
  await getButton(page, 'Create account').click();
}

test('acceptance 01: a new account sees the empty timeline and a Search button', async ({ page }) => {
  const handle = createUniqueHandle();
  await submitSignUp(page, ` ${getTestEmail(handle).toUpperCase()} `, `@${handle.toUpperCase()} `);
  await expect(page.getByText('You decide what Dayroll can use')).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Follow accounts to fill your timeline')).toBeVisible();
  await getButton(page, 'Search').first().click();
  await expect(page.getByTestId('tab-Search')).toHaveAccessibleName('Search, selected');
});

test('sign-up resumes at the handle after its claim failed, also after a restart', async ({
  page,
  backend,
}) => {
  const { handle: takenHandle } = await createMember(backend);
  const handle = createUniqueHandle();
  await submitSignUp(page, getTestEmail(handle), takenHandle);
  await expect(page.getByText(`@${takenHandle} is taken. Try another handle.`)).toBeVisible();

  await page.reload();
  await getField(page, 'Handle').fill(handle);
  await expect(page.getByText(`@${handle} is available.`)).toBeVisible();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('You decide what Dayroll can use')).toBeVisible();
});

test('a password reset sends a link to the address', async ({ page, backend }) => {
  const { email } = await createMember(backend);
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();

  const { host, ports, projectId } = backend.instance;
  const { oobCodes } = await (
    await fetch(`http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }));
});

test('a link that is opened while signed out continues after sign-in', async ({ page, backend }) => {
  const owner = await createMember(backend);
  const { mediaIds } = await publishPost(backend, owner, {
    files: [await createJpeg()],
    caption: 'Behind the link',
  });
  const viewer = await createMember(backend);

  await page.goto(`/media/${mediaIds[0]}`);
  await submitSignIn(page, viewer.handle);

  await expect(page.getByText('Behind the link')).toBeVisible();
});

test('signing out deletes the cached pages from the device', async ({ page, backend }) => {
  const member = await createMember(backend);
  const hasCache = () =>
    page.evaluate(() => Object.keys(localStorage).some((key) => key.endsWith(':queryCache')));
  await signIn(page, member);
  await expect.poll(hasCache).toBe(true);

  await openTab(page, 'Journal');
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect.poll(hasCache).toBe(false);
});
