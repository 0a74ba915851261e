import { expect, getButton, getField, openTab, signIn, test } from '@/__tests__/support/browserTest';
import { captureScreen, preparePhone } from '@/__tests__/support/screenshots';

test('settings', async ({ page }) => {
  await preparePhone(page);
  await signIn(page, { handle: 'ridgeline' });
  await openTab(page, 'Journal');
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
  await captureScreen(page, 'settings/main');

  const screens = {
    'default-privacy': /^Default privacy/,
    contact: 'Search and messages',
    about: 'About and licences',
    password: 'Change password',
    export: 'Export my data',
    'delete-account': 'Delete account',
  };
  for (const [name, buttonName] of Object.entries(screens)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `settings/${name}`);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Export my data').click();
  await getButton(page, /^Start (a new )?export$/).click();
  await captureScreen(page, 'settings/export-running');
  await expect(getButton(page, /^dayroll-1\.zip/)).toBeVisible();
  await captureScreen(page, 'settings/export-ready');
  await getButton(page, 'Back').click();

  for (const [name, buttonName] of Object.entries({
    theme: /^Theme/,
    'watermark-text': /^Watermark text/,
    'sign-out': 'Sign out',
  })) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `settings/${name}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await getButton(page, /^Time zone/).click();
  await getField(page, 'A city in that time zone').fill('spring');
  await captureScreen(page, 'settings/time-zone');
});
