import { createConversationRows } from '@/lib/messages/conversationRows';

const MINUTE_MS = 60_000;

function createMessage(id, minute, clientMessageId = id) {
  return { id, clientMessageId, senderId: 'ana', sentAtMs: minute * MINUTE_MS };
}

test('shows only the earliest attempt at a message', () => {
  const rows = createConversationRows([
    createMessage('retry', 102, 'same'),
    createMessage('other', 101),
    createMessage('first', 100, 'same'),
  ]);

  expect(rows.map(({ message }) => message.id)).toEqual(['other', 'first']);
});

test('labels the first message and one after a long pause', () => {
  const rows = createConversationRows([
    createMessage('late', 200),
    createMessage('second', 101),
    createMessage('first', 100),
  ]);

  expect(rows.map(({ hasTimeLabel }) => hasTimeLabel)).toEqual([true, false, true]);
});
