import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  signIn,
  submitPost,
  submitSignIn,
  test,
} from '@/__tests__/support/browserTest';
import { createJpeg, createJpegs } from '@/__tests__/support/images';
import { createMember, publishPost, TEST_PASSWORD } from '@/dev/backend/members';

async function openSettings(page) {
  await openTab(page, 'Journal');
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
}

async function confirmSignOut(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a new post starts from the default privacy and watermark', async ({ page, backend }) => {
  const member = await createMember(backend);
  await signIn(page, member);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Watermark by default' }).click();
  await getButton(page, /^Default privacy/).click();
  await page.getByRole('radio', { name: 'Only me' }).click();
  await expect
    .poll(async () => (await member.api.accounts.getOwnAccount()).settings)
    .toMatchObject({ defaultWatermark: true, defaultAudience: { privacy: 'private' } });
  await page.goto('/');

  await composePost(page, [await createJpeg()]);

  await expect(page.getByRole('radio', { name: 'Only me' })).toBeChecked();
  await expect(page.getByRole('switch', { name: /^Watermark/ })).toBeChecked();
});

test('a new time zone leaves existing journal days where they are', async ({ page, backend }) => {
  const member = await createMember(backend);
  backend.setTime(new Date('2026-06-01T20:00:00Z'));
  const { mediaIds } = await publishPost(backend, member, { files: [await createJpeg()] });
  backend.setTime(null);
  await signIn(page, member);
  await openSettings(page);

  await getButton(page, /^Time zone/).click();
  await getField(page, 'A city in that time zone').fill('tokyo');
  await getButton(page, 'Tokyo, Japan').click();

  await expect
    .poll(async () => (await member.api.accounts.getOwnAccount()).settings.timeZone)
    .toBe('Asia/Tokyo');
  expect((await member.api.media.getMedia({ mediaId: mediaIds[0] })).media.journalDate).toBe('2026-06-01');
});

test('a changed password replaces the old one', async ({ page, backend }) => {
  const member = await createMember(backend);
  await signIn(page, member);
  await openSettings(page);
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill(TEST_PASSWORD);
  await getField(page, 'New password').fill('another password');
  await getButton(page, 'Save password').click();
  await getButton(page, 'Sign out').click();
  await confirmSignOut(page);

  await submitSignIn(page, member.handle);

  await expect(page.getByText('The e-mail or password is not right.')).toBeVisible();
});

test('pending uploads and the draft wait for their own account', async ({ page, context, backend }) => {
  const [first, second] = [await createMember(backend), await createMember(backend)];
  await signIn(page, first);
  await context.setOffline(true);
  await composePost(page, await createJpegs(2));
  await submitPost(page);
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('2 uploads will wait on this phone until you sign in again.')).toBeVisible();
  await confirmSignOut(page);
  await expect(getButton(page, 'Create account')).toBeVisible();
  await context.setOffline(false);

  await signIn(page, second);
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Your journal stays as it is.')).toBeVisible();
  await confirmSignOut(page);
  await expect(getButton(page, 'Create account')).toBeVisible();
  await signIn(page, first);

  await expect
    .poll(async () => (await first.api.media.listMedia({ ownerId: first.id })).items.length)
    .toBe(2);
  expect((await second.api.media.listMedia({ ownerId: second.id })).items).toEqual([]);
});

test('an export becomes ready in the app', async ({ page, backend }) => {
  const member = await createMember(backend);
  await publishPost(backend, member, { files: await createJpegs(2) });
  await signIn(page, member);
  await openSettings(page);
  await getButton(page, 'Export my data').click();

  await getButton(page, 'Start export').click();

  await expect(getButton(page, /^dayroll-1\.zip/)).toBeVisible();
});

test('deleting the account needs the password, and removes the login', async ({ page, backend }) => {
  const member = await createMember(backend);
  async function submitDeletion(password) {
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();
  }
  await signIn(page, member);
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await submitDeletion('incorrect');
  await expect(page.getByText('That is not your current password.')).toBeVisible();

  await submitDeletion(TEST_PASSWORD);

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect
    .poll(async () => (await backend.services.auth.getUsers([{ uid: member.id }])).users)
    .toEqual([]);
});
