import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getConversations, getReadStates } from './conversationDocuments';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { idSchema } from '@/domain/identifiers';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import { getConversationId, type MessagePolicy } from '@/domain/messages/messages';
import type { Page } from '@/domain/pagination';
import type { Relationship } from '@/domain/visibility/relationship';
import { AccessReader, type OwnerAccess } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { getAccountSettingsRef } from '@/functions/src/accounts/accountDocuments';
import { createAccountSummary, createProfileView } from '@/functions/src/accounts/accountViews';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { countRequest } from '@/functions/src/rateLimits/countRequest';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

function isAllowedByPolicy(
  policy: MessagePolicy | undefined,
  { isFollower, isFollowee }: Relationship,
): boolean {
  return (
    policy === 'everyone' ||
    (policy === 'followees' && isFollowee) ||
    (policy === 'friends' && isFollowee && isFollower)
  );
}

async function canSendMessages(
  { firestore }: ServerServices,
  { ownerId, viewer }: OwnerAccess,
): Promise<boolean> {
  if (ownerId === viewer.id) return false;
  if ((await getConversations(firestore).doc(getConversationId(ownerId, viewer.id)).get()).exists)
    return true;
  return isAllowedByPolicy(
    (await getAccountSettingsRef(firestore, ownerId).get()).data()?.messagePolicy,
    viewer.relationship,
  );
}

/** Refuses an `accountId` that is hidden from the caller. */
const recipientProcedure = memberProcedure
  .input(z.object({ accountId: idSchema }))
  .use(async ({ ctx, input, next }) => {
    const reader = new AccessReader(ctx.services, ctx.callerId);
    const [recipient] = await Promise.all([
      reader.requireOwnerAccess(input.accountId),
      reader.requireOwnerAccess(ctx.callerId),
    ]);
    return next({ ctx: { recipient } });
  });

export const messagesRouter = createRouter({
  getRecipient: recipientProcedure.query(async ({ ctx: { services, recipient } }) => ({
    profile: await createProfileView(services, recipient),
    canSend: await canSendMessages(services, recipient),
  })),

  /** Creates the conversation, which the rules require before a first message. */
  openConversation: recipientProcedure.mutation(async ({ ctx: { services, callerId, recipient } }) => {
    const { firestore } = services;
    if (!(await canSendMessages(services, recipient))) {
      throw new ApiError({
        code: 'FORBIDDEN',
        message: `the messagePolicy of account ${recipient.ownerId} excludes the caller`,
        userMessage: `${recipient.account.displayName} isn’t taking new messages.`,
      });
    }
    const memberIds = [callerId, recipient.ownerId].sort();
    const conversationRef = getConversations(firestore).doc(getConversationId(callerId, recipient.ownerId));
    if ((await conversationRef.get()).exists) return;
    await countRequest(services, callerId, 'conversation');
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(conversationRef)).exists) return;
      transaction.create(conversationRef, { memberIds, senderIds: [], lastMessageAt: null });
      const epoch = Timestamp.fromMillis(0);
      for (const memberId of memberIds)
        transaction.create(getReadStates(firestore, conversationRef.id).doc(memberId), {
          lastReadAt: epoch,
          clearedAt: epoch,
        });
    });
  }),

  /** Contacts are mutual followers. The cursor is an account id. */
  listContacts: memberProcedure
    .input(z.object({ cursor: idSchema.nullish() }))
    .query(async ({ ctx: { services, callerId }, input }): Promise<Page<AccountSummary>> => {
      const query = getRelationships(services.firestore, callerId)
        .where('isFollower', '==', true)
        .where('isFollowee', '==', true)
        .orderBy(FieldPath.documentId());
      const { docs } = await (input.cursor ? query.startAfter(input.cursor) : query)
        .limit(ACCOUNT_PAGE_SIZE)
        .get();
      const reader = new AccessReader(services, callerId);
      const accesses = await Promise.all(docs.map(({ id }) => reader.readOwnerAccess(id)));
      const contacts = accesses.filter((contact) => contact !== null);
      return {
        items: await Promise.all(contacts.map((contact) => createAccountSummary(services, contact))),
        nextCursor: docs[ACCOUNT_PAGE_SIZE - 1]?.id ?? null,
      };
    }),
});
