import { expect, test } from '@/__tests__/support/browserTest';
import { createLiveBroadcast } from '@/__tests__/support/liveFixtures';
import { sendMessage } from '@/dev/backend/conversations';
import { listDeliveredComments, sendLiveComment } from '@/dev/backend/liveComments';
import { createMember } from '@/dev/backend/members';
import { getConversationId } from '@/domain/messages/messages';
import { deliverLiveComment, getLiveComments } from '@/functions/src/live/commentCopies';
import { getMessages } from '@/functions/src/messages/conversationDocuments';
import { handleConversationWrite } from '@/functions/src/messages/handleConversationWrite';

// The senders run each trigger's handler once, and the emulator's own delivery races with it.
// Each test then repeats every delivery, late and in reverse order.

const WRITE_COUNT = 20;

test('the unread count equals a recount when every trigger is repeated', async ({ backend }) => {
  const [sender, recipient] = [await createMember(backend), await createMember(backend)];
  const { firestore } = backend.services;
  const conversationId = getConversationId(sender.id, recipient.id);
  const messages = getMessages(firestore, conversationId);
  // Each message is also sent twice.
  for (let index = 0; index < 2 * WRITE_COUNT; index += 1)
    await sendMessage(backend, sender, recipient, { text: 'Hello', clientMessageId: `id-${index >> 1}` });

  for (const snapshot of (await messages.orderBy('sentAt', 'desc').get()).docs)
    await handleConversationWrite(backend.services, {
      conversationId,
      collectionId: 'messages',
      before: undefined,
      after: snapshot.data(),
    });

  const summary = await firestore.doc(`accounts/${recipient.id}/conversationSummaries/${sender.id}`).get();
  expect([(await messages.get()).size, summary.get('unreadCount')]).toEqual([WRITE_COUNT, WRITE_COUNT]);
});

test('each live comment has one copy when every trigger is repeated', async ({ backend }) => {
  const [host, viewer] = [await createMember(backend), await createMember(backend)];
  await viewer.api.follows.followAccount({ accountId: host.id });
  const { broadcastId } = await createLiveBroadcast(host);
  await viewer.api.live.createStreamAccess({ broadcastId });
  const texts = Array.from({ length: WRITE_COUNT }, (_, index) => `Comment ${index}`);
  for (const text of texts) await sendLiveComment(backend, host, broadcastId, text);

  const comments = getLiveComments(backend.services.firestore, broadcastId);
  for (const { id: commentId } of (await comments.orderBy('sentAt', 'desc').get()).docs)
    await deliverLiveComment(backend.services, { broadcastId, commentId });

  expect((await listDeliveredComments(backend, viewer, broadcastId)).sort()).toEqual(texts.sort());
});
