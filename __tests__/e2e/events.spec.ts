import { expect, getButton, getField, openTab, pickFiles, signIn, test } from '../support/browserTest';
import { saveEvent } from '../support/eventFixtures';
import { fillStop, openTourEditor } from '../support/eventSteps';
import { createJpeg } from '../support/images';
import { createMember } from '@/dev/backend/members';

test('acceptance 12: a tour with a single stop asks for at least 2, and saves with a second', async ({
  page,
  backend,
}) => {
  await signIn(page, await createMember(backend));
  await openTourEditor(page, 'Spring tour');
  await pickFiles(page, 'Add a cover', [await createJpeg()]);
  const firstStop = await fillStop(page, 0, 'Milan', 'Porta Nuova');
  await getButton(firstStop, /^Start date/).click();
  await firstStop.getByLabel('Start date', { exact: true }).fill('2037-03-28');

  await getButton(page, 'Save event').click();
  await expect(page.getByText('A tour needs at least 2 stops.')).toBeVisible();

  await getButton(page, 'Add a stop').click();
  await fillStop(page, 1, 'Vienna', 'Prater');
  await getButton(page, 'Save event').click();
  await expect(page.getByText('Sat 28 Mar 2037 · 18:00–21:00 CET')).toBeVisible();
  await expect(page.getByText('Sun 29 Mar 2037 · 18:00–21:00 CEST')).toBeVisible();
  await expect(page.getByTestId('event-cover').last()).toBeVisible();
});

test('a fan finds an event and changes their answer', async ({ page, backend }) => {
  const [host, follower] = [await createMember(backend), await createMember(backend)];
  await follower.api.follows.followAccount({ accountId: host.id });
  const target = await saveEvent(host);
  await backend.runDueTasks();
  await signIn(page, follower);
  await openTab(page, 'Events');
  await getButton(page, /^Opening, /).click();

  await getButton(page, 'Going').click();
  await getButton(page, 'Interested').click();

  await expect(page.getByText('0 going · 1 interested')).toBeVisible();
  await expect
    .poll(async () => (await host.api.events.getEvent(target)).answerCounts)
    .toEqual({ going: 0, interested: 1, not_going: 0 });
});

test('a new event is in the list that its host returns to', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await openTab(page, 'Events');
  await getButton(page, 'New event').click();
  await getField(page, 'Title').fill('Birthday');
  await fillStop(page, 0, 'Porto', 'Home');
  await getButton(page, 'Save event').click();
  await expect(getButton(page, 'Event options')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Birthday, /)).toBeVisible();
});
