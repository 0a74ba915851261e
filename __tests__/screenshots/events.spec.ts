import { expect, getButton, openTab, signIn, test } from '../support/browserTest';
import {
  endBroadcast,
  fillStop,
  submitBroadcast,
  openBroadcastSetup,
  openTourEditor,
  sendLiveComment,
} from '../support/eventSteps';
import { captureScreen, preparePhone } from '../support/screenshots';

test.beforeEach(async ({ page }) => {
  await preparePhone(page);
  await signIn(page, { handle: 'ridgeline' });
});

test('events', async ({ page }) => {
  await openTab(page, 'Events');
  await expect(getButton(page, /^After dark/)).toBeVisible();
  await captureScreen(page, 'events/list');
  await getButton(page, /^After dark/).click();
  await getButton(page, /^Going/).click();
  await captureScreen(page, 'events/detail');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Hosting' }).click();
  await getButton(page, /^Winter print sale/).click();
  await captureScreen(page, 'events/detail-host');
  await getButton(page, 'See who responded').click();
  await captureScreen(page, 'events/respondents');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'events/empty');
  await openTourEditor(page, 'Spring tour');
  await captureScreen(page, 'events/editor');
  await fillStop(page, 0, 'Milan', 'Porta Nuova');
  await getButton(page, 'Save event').click();
  await getButton(page, 'Add a stop').scrollIntoViewIfNeeded();
  await captureScreen(page, 'events/editor-error');
});

test('live', async ({ page, secondPage }) => {
  await openBroadcastSetup(page, 'In the studio');
  await captureScreen(page, 'live/setup');
  await submitBroadcast(page);
  await preparePhone(secondPage);
  await signIn(secondPage, { handle: 'northlight' });
  await expect(getButton(secondPage, /is live/)).toBeVisible({ timeout: 60_000 });
  await captureScreen(secondPage, 'live/row');
  await getButton(secondPage, /is live/).click();
  await sendLiveComment(secondPage, 'Please save this one afterwards');
  await captureScreen(secondPage, 'live/viewer');
  await getButton(page, 'Mute').click();
  await page.route('**/publish/*', (route) => route.abort());
  await captureScreen(page, 'live/host-reconnecting');
  await endBroadcast(page);
  await captureScreen(page, 'live/save');
  await expect(secondPage.getByText('This broadcast has ended')).toBeVisible();
  await captureScreen(secondPage, 'live/ended');
  await getButton(page, 'Close').click();
  await getButton(page, 'New post').click();
  await page.getByRole('tab', { name: 'Live' }).click();
  await captureScreen(page, 'live/capture-mode');
});
