import {
  backend,
  createAccountPair,
  createMember,
  firestore,
  followAccount,
  listJournalIds,
  publishPost,
  readMediaDocument,
} from '@/__tests__/support/testBackend';
import { sendMessage, updateReadState } from '@/dev/backend/conversations';
import { getConversationId } from '@/domain/messages/messages';
import { handleConversationWrite } from '@/functions/src/messages/handleConversationWrite';

async function createPair({ areFriends = false } = {}) {
  const { owner: sender, viewer: recipient } = await createAccountPair();
  if (areFriends) {
    await followAccount(sender, recipient);
    await followAccount(recipient, sender);
  }
  const conversationId = getConversationId(sender.id, recipient.id);
  return {
    sender,
    recipient,
    conversationId,
    messages: firestore.collection(`conversations/${conversationId}/messages`),
  };
}

async function readSummary(member, otherMember) {
  return (await firestore.doc(`accounts/${member.id}/conversationSummaries/${otherMember.id}`).get()).data();
}

function publishAttachment(sender, recipient) {
  return publishPost(sender, {
    purpose: 'attachment',
    audience: { privacy: 'individuals', accountIds: [recipient.id] },
  });
}

test('counts unread messages for the recipient only', async () => {
  const { sender, recipient } = await createPair({ areFriends: true });
  await sendMessage(backend, sender, recipient, { text: 'One' });
  await sendMessage(backend, sender, recipient, { text: 'Two' });

  expect(await readSummary(recipient, sender)).toMatchObject({
    unreadCount: 2,
    previewText: 'Two',
    isRequest: false,
  });
  expect(await readSummary(sender, recipient)).toMatchObject({ unreadCount: 0 });
});

test('derives readBy from the reader’s read state', async () => {
  const { sender, recipient, messages } = await createPair({ areFriends: true });
  const messageId = await sendMessage(backend, sender, recipient, { text: 'Hello' });

  await updateReadState(backend, recipient, sender, 'lastReadAt');

  expect([
    (await messages.doc(messageId).get()).get('readBy'),
    (await readSummary(recipient, sender)).unreadCount,
  ]).toEqual([[recipient.id], 0]);
});

test('a first message to a non-contact is a request until the recipient replies', async () => {
  const { sender, recipient } = await createPair();
  await sendMessage(backend, sender, recipient, { text: 'Hello' });
  expect([
    (await readSummary(recipient, sender)).isRequest,
    (await readSummary(sender, recipient)).isRequest,
  ]).toEqual([true, false]);

  await sendMessage(backend, recipient, sender, { text: 'Hi' });

  expect((await readSummary(recipient, sender)).isRequest).toBe(false);
});

test('reading a request sends no receipt', async () => {
  const { sender, recipient, messages } = await createPair();
  const messageId = await sendMessage(backend, sender, recipient, { text: 'Hello' });

  await updateReadState(backend, recipient, sender, 'lastReadAt');

  expect((await messages.doc(messageId).get()).get('readBy')).toEqual([]);
});

test('keeps one of two attempts with the same clientMessageId', async () => {
  const { sender, recipient, messages } = await createPair();
  const firstId = await sendMessage(backend, sender, recipient, { text: 'Hello', clientMessageId: 'same' });
  await sendMessage(backend, sender, recipient, { text: 'Hello', clientMessageId: 'same' });

  expect((await messages.get()).docs.map(({ id }) => id)).toEqual([firstId]);
});

test('clearing removes the conversation for that member only', async () => {
  const { sender, recipient } = await createPair();
  await sendMessage(backend, sender, recipient, { text: 'Hello' });

  await updateReadState(backend, recipient, sender, 'clearedAt');

  expect([await readSummary(recipient, sender), (await readSummary(sender, recipient)).previewText]).toEqual([
    undefined,
    'Hello',
  ]);
});

test('a block hides both summaries at once, and a late trigger does not restore them', async () => {
  const { sender, recipient } = await createPair();
  await sendMessage(backend, sender, recipient, { text: 'Hello' });

  await recipient.api.blocks.blockAccount({ accountId: sender.id });
  await updateReadState(backend, sender, recipient, 'lastReadAt');

  expect([await readSummary(recipient, sender), await readSummary(sender, recipient)]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  ['everyone', false, true],
  ['followees', false, false],
  ['followees', true, true],
  ['friends', true, true],
  ['nobody', true, false],
])(
  'with policy %s and areFriends %s, a conversation can start: %s',
  async (messagePolicy, areFriends, isExpectedToStart) => {
    const { sender, recipient } = await createPair({ areFriends });
    await firestore.doc(`accountSettings/${recipient.id}`).update({ messagePolicy });

    const [{ status }] = await Promise.allSettled([
      sender.api.messages.openConversation({ accountId: recipient.id }),
    ]);

    expect(status === 'fulfilled').toBe(isExpectedToStart);
  },
);

test('lists mutual followers as contacts', async () => {
  const { sender, recipient } = await createPair({ areFriends: true });
  await followAccount(await createMember(), sender);

  expect((await sender.api.messages.listContacts({})).items.map(({ id }) => id)).toEqual([recipient.id]);
});

test('an attachment is in no journal', async () => {
  const { sender, recipient } = await createPair();
  await publishAttachment(sender, recipient);

  expect([await listJournalIds(sender, sender), await listJournalIds(recipient, sender)]).toEqual([[], []]);
});

test('refuses a public attachment', async () => {
  await expect(publishPost(await createMember(), { purpose: 'attachment' })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

test('deleting a message purges its attachment', async () => {
  const { sender, recipient, conversationId, messages } = await createPair();
  const { mediaId } = await publishAttachment(sender, recipient);
  const message = await messages.doc(await sendMessage(backend, sender, recipient, { mediaId })).get();

  await message.ref.delete();
  await handleConversationWrite(backend.services, {
    conversationId,
    collectionId: 'messages',
    before: message.data(),
    after: undefined,
  });
  await backend.runDueTasks();

  expect(await readMediaDocument(mediaId)).toBeUndefined();
});
