import { expect, getButton, getField, openTab } from './browserTest';
import { openCapture } from './captureSteps';

export async function openTourEditor(page, title) {
  await openTab(page, 'Events');
  await getButton(page, 'Create an event').click();
  await getField(page, 'Title').fill(title);
  await page.getByRole('radio', { name: 'Tour' }).click();
}

export async function fillStop(page, index, cityName, venue) {
  const stop = page.getByTestId('event-stop').nth(index);
  await getField(stop, 'City').fill(cityName);
  await getButton(stop, new RegExp(`^${cityName}`))
    .first()
    .click();
  await getField(stop, 'Venue').fill(venue);
  return stop;
}

export async function openBroadcastSetup(page, title) {
  await openCapture(page);
  await page.getByRole('tab', { name: 'Live' }).click();
  await getButton(page, 'Set up a broadcast').click();
  await getField(page, 'Title').fill(title);
  await page.getByRole('radio', { name: 'Fans' }).click();
}

export async function submitBroadcast(page) {
  await getButton(page, 'Go live').click();
  await expect(getButton(page, 'End broadcast')).toBeVisible();
}

export async function sendLiveComment(page, text) {
  await getField(page, 'Add a comment').fill(text);
  await getButton(page, 'Send').click();
}

export async function endBroadcast(page) {
  await getButton(page, 'End broadcast').click();
  await getButton(page, 'End').click();
  await expect(page.getByText('Your broadcast has ended')).toBeVisible();
}
