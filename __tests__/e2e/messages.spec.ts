import {
  expect,
  getButton,
  getField,
  openTab,
  pickFiles,
  signIn,
  test,
} from '@/__tests__/support/browserTest';
import { createJpeg } from '@/__tests__/support/images';
import { sendMessage } from '@/dev/backend/conversations';
import { createMember } from '@/dev/backend/members';
import { getConversationId } from '@/domain/messages/messages';

async function createPair(backend) {
  return [await createMember(backend), await createMember(backend)];
}

async function openConversation(page, member, otherMember) {
  await signIn(page, member);
  await page.goto(`/messages/${otherMember.id}`);
  await expect(getField(page, 'Message')).toBeVisible();
}

async function submitMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

async function listStoredTexts(backend, first, second) {
  const { docs } = await backend.services.firestore
    .collection(`conversations/${getConversationId(first.id, second.id)}/messages`)
    .get();
  return docs.map((snapshot) => snapshot.get('text'));
}

test('two members talk live, from a request to a read reply', async ({ page, secondPage, backend }) => {
  const [ana, ben] = await createPair(backend);
  await signIn(secondPage, ben);
  await signIn(page, ana);
  await page.goto(`/journal/${ben.handle}`);
  await getButton(page, 'Message').click();

  await submitMessage(page, '<b>Hello</b> 👋');
  await getButton(secondPage, 'Messages, 1 unread').click();
  await secondPage.getByRole('tab', { name: 'Requests (1)' }).click();
  await getButton(secondPage, new RegExp(`^${ana.handle}, 1 unread`)).click();
  await expect(getButton(secondPage, `${ana.handle}: <b>Hello</b> 👋`)).toBeVisible();
  await submitMessage(secondPage, 'Hi Ana');

  await expect(getButton(page, `${ben.handle}: Hi Ana`)).toBeVisible();
  await expect(secondPage.getByText(/^Read \d\d:\d\d$/)).toBeVisible();
});

test('acceptance 11: a blocked member cannot find or message the blocker', async ({ page, backend }) => {
  const [blocker, blocked] = await createPair(backend);
  await sendMessage(backend, blocker, blocked, { text: 'Before the block' });
  await openConversation(page, blocked, blocker);
  await getField(page, 'Message').fill('After the block');

  await blocker.api.blocks.blockAccount({ accountId: blocked.id });
  await getButton(page, 'Send').click();

  await expect(page.getByText('Not sent. You can’t message this account.')).toBeVisible();
  expect(await listStoredTexts(backend, blocker, blocked)).toEqual(['Before the block']);
  await page.goto('/search');
  await getField(page, 'Name, handle or keyword').fill(blocker.handle);
  await expect(page.getByText('No accounts match')).toBeVisible();
});

test('a message written offline offers Retry after a restart, and arrives once', async ({
  page,
  context,
  backend,
}) => {
  const [ana, ben] = await createPair(backend);
  await openConversation(page, ana, ben);
  await context.setOffline(true);
  await submitMessage(page, 'From the tunnel');
  await expect(page.getByText(/^Not sent\. You’re offline/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(1);
  expect(await listStoredTexts(backend, ana, ben)).toEqual(['From the tunnel']);
});

test('the attachment of a request stays covered until it is tapped', async ({
  page,
  secondPage,
  backend,
}) => {
  const [ana, ben] = await createPair(backend);
  await openConversation(page, ana, ben);
  await pickFiles(page, 'Attach photos or videos', [await createJpeg()]);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await openConversation(secondPage, ben, ana);
  await expect(secondPage.getByTestId('media-tile')).toHaveCount(0);

  await getButton(secondPage, 'Tap to see the attachment').click();

  await expect(secondPage.getByTestId('media-tile')).toBeVisible();
});

test('a push opens its conversation', async ({ page, backend }) => {
  const [ana, ben] = await createPair(backend);
  const tokens = backend.services.firestore.collection('pushTokens').where('accountId', '==', ana.id);
  await signIn(page, ana);
  await openTab(page, 'Search');
  await getField(page, 'Name, handle or keyword').fill(ben.handle);
  await getButton(page, `Become a fan of ${ben.handle}`).click();
  await expect.poll(async () => (await tokens.get()).size).toBe(1);

  await sendMessage(backend, ben, ana, { text: 'Thanks for following' });
  await getButton(page, 'Open').click();

  await expect(getButton(page, `${ben.handle}: Thanks for following`)).toBeVisible();
});

test('an empty inbox leads to Search', async ({ page, backend }) => {
  await signIn(page, await createMember(backend));
  await getButton(page, 'Messages').click();

  await getButton(page, 'Find accounts').click();

  await expect(page.getByText('Accounts to discover')).toBeVisible();
});
