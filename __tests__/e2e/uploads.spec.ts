import { buffer } from 'node:stream/consumers';
import {
  composePost,
  expect,
  getButton,
  getField,
  openTab,
  pickFiles,
  setStoreMode,
  signIn,
  submitPost,
  test,
} from '@/__tests__/support/browserTest';
import { computeSha256, createJpegs } from '@/__tests__/support/images';
import { createMember } from '@/dev/backend/members';
import { getJournalDate } from '@/domain/journal/journalDate';

async function listJournal(member) {
  return (await member.api.media.listMedia({ ownerId: member.id })).items;
}

test('acceptance 02: 50 photos become ready under one journal day, with identical originals', async ({
  page,
  backend,
}) => {
  const member = await createMember(backend);
  const files = await createJpegs(50, { width: 1200, height: 900 });
  await signIn(page, member);
  const dateBeforePosting = getJournalDate(new Date(), 'UTC');

  await composePost(page, files);
  await getButton(page, 'Post 50 photos').click();

  await expect.poll(async () => (await listJournal(member)).length, { timeout: 150_000 }).toBe(50);
  await expect(page.getByTestId('pending-tile')).toHaveCount(0);
  await expect(page.getByText(/ · 50$/)).toBeVisible();
  const journal = await listJournal(member);
  const originals = await Promise.all(
    journal.map(async (media) =>
      buffer(await backend.services.objectStore.readObject(media.ownerDetails.originalKey)),
    ),
  );
  expect(originals.map(computeSha256)).toEqual(files.map(computeSha256));
  // The test can run across midnight.
  expect([[dateBeforePosting], [getJournalDate(new Date(), 'UTC')]]).toContainEqual([
    ...new Set(journal.map((media) => media.journalDate)),
  ]);
});

test('acceptance 09: photos posted offline are queued, and upload after reconnecting', async ({
  page,
  context,
  backend,
}) => {
  await signIn(page, await createMember(backend));
  await context.setOffline(true);

  await composePost(page, await createJpegs(3));
  await submitPost(page);
  await expect(getButton(page, 'Not posted yet: Queued')).toHaveCount(3);
  await expect(page.getByText('3 photos will post when you reconnect').last()).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByTestId('media-tile')).toHaveCount(3);
  await expect(page.getByTestId('pending-tile')).toHaveCount(0);
});

test('an album shows only its own queued photos, until they are posted', async ({
  page,
  context,
  backend,
}) => {
  const member = await createMember(backend);
  await member.api.albums.createAlbum({ title: 'Coast', audience: { privacy: 'public' } });
  await signIn(page, member);
  await openTab(page, 'Journal');
  await page.getByRole('tab', { name: 'Albums' }).click();
  await getButton(page, /^Coast/).click();
  await expect(getButton(page, 'Post to this album')).toBeVisible();
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await composePost(page, await createJpegs(1));
  await submitPost(page);

  await getButton(page, /^Coast/).click();
  await getButton(page, 'Post to this album').click();
  await pickFiles(page, 'Choose from library', await createJpegs(2));
  await submitPost(page);

  await expect(getButton(page, 'Not posted yet: Queued')).toHaveCount(2);
  await context.setOffline(false);
  await expect(page.getByTestId('media-tile')).toHaveCount(2);
});

test('the queue resumes after a restart without duplicates', async ({ page, backend }) => {
  const member = await createMember(backend);
  await signIn(page, member);
  setStoreMode('slow');
  await composePost(page, await createJpegs(6));
  await submitPost(page);
  await expect(getButton(page, /^Not posted yet: \d+%/).first()).toBeVisible();

  await page.reload();
  setStoreMode('normal');

  await expect(page.getByTestId('media-tile')).toHaveCount(6);
  expect(
    (await backend.services.firestore.collection('media').where('ownerId', '==', member.id).get()).size,
  ).toBe(6);
});

test('three failures mark items failed, and Retry all posts them', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  setStoreMode('fail');
  await composePost(page, await createJpegs(2));
  await submitPost(page);
  await getButton(page, 'Uploads: 2 items could not be posted').click();
  await expect(page.getByText('Could not upload after 3 tries')).toHaveCount(2);

  setStoreMode('normal');
  await getButton(page, 'Retry all').click();

  await expect(page.getByText('2 items posted')).toBeVisible();
});

test('a file that is not an image fails alone, with its reason', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await composePost(page, [Buffer.from('plain text'), ...(await createJpegs(1))]);
  await submitPost(page);

  await getButton(page, 'Uploads: 1 item could not be posted').click();

  await expect(page.getByText('1 of 2 posted')).toBeVisible();
  await expect(page.getByText(/^This file is not a /)).toBeVisible();
});

test('the draft survives a restart', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await composePost(page, await createJpegs(2));
  await pickFiles(page, 'Add more', await createJpegs(1));
  await expect(getButton(page, 'Post 3 photos')).toBeVisible();
  await getField(page, 'Caption').fill('Café ☕');
  await page.getByRole('radio', { name: 'Only me' }).click();

  await page.reload();

  await expect(getButton(page, 'Post 3 photos')).toBeVisible();
  await expect(getField(page, 'Caption')).toHaveValue('Café ☕');
  await expect(page.getByRole('radio', { name: 'Only me' })).toBeChecked();
});
