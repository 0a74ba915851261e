import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getNotifications, getPushTokenRef } from './notificationDocuments';
import { readNotificationSubject } from './notificationSubjects';
import { MAX_BADGE_COUNT, NOTIFICATION_PAGE_SIZE } from '@/domain/limits';
import { PUSH_PLATFORMS, type NotificationView } from '@/domain/notifications/notifications';
import { cursorSchema, type Page } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { readPage } from '@/functions/src/firestore/readPage';

const tokenInputSchema = z.object({ token: z.string().min(1).max(4096) });

interface ListOptions {
  pageSize: number;
  cursor?: string | null;
  isUnreadOnly?: boolean;
}

async function listNotifications(
  reader: AccessReader,
  { pageSize, cursor, isUnreadOnly }: ListOptions,
): Promise<Page<NotificationView>> {
  const { services, viewerId } = reader;
  const { notificationsReadAtMs } = (await reader.requireOwnerAccess(viewerId)).account;
  const query = getNotifications(services.firestore, viewerId).orderBy('sortKey', 'desc');
  return readPage({
    query: isUnreadOnly
      ? query.where('sortKey', '>', new Date(notificationsReadAtMs + 1).toISOString())
      : query,
    cursor,
    pageSize,
    createItem: async (snapshot) => {
      const notification = snapshot.data();
      const actor = await reader.readOwnerAccess(notification.actorId);
      const subject = actor && (await readNotificationSubject(reader, notification, actor));
      if (!actor || !subject) return null;
      const createdAtMs = notification.createdAt.toMillis();
      return {
        ...subject,
        id: snapshot.id,
        type: notification.type,
        actor: await createAccountSummary(services, actor),
        createdAtMs,
        isUnread: createdAtMs > notificationsReadAtMs,
      };
    },
  });
}

export const notificationsRouter = createRouter({
  listNotifications: memberProcedure.input(z.object({ cursor: cursorSchema })).query(({ ctx, input }) =>
    listNotifications(new AccessReader(ctx.services, ctx.callerId), {
      ...input,
      pageSize: NOTIFICATION_PAGE_SIZE,
    }),
  ),

  /** Counts the notifications that the caller can see, up to one more than a badge shows. */
  countUnread: memberProcedure.query(async ({ ctx }) => {
    const page = await listNotifications(new AccessReader(ctx.services, ctx.callerId), {
      pageSize: MAX_BADGE_COUNT + 1,
      isUnreadOnly: true,
    });
    return page.items.length;
  }),

  /** `untilMs` is the time of the newest notification shown, so one that arrives meanwhile stays unread. */
  markRead: memberProcedure
    .input(z.object({ untilMs: z.int().min(0) }))
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      const { account } = await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      const notificationsReadAtMs = Math.min(input.untilMs, services.getCurrentTime().getTime());
      if (notificationsReadAtMs > account.notificationsReadAtMs)
        await getAccounts(services.firestore).doc(callerId).update({ notificationsReadAtMs });
    }),

  registerToken: memberProcedure
    .input(tokenInputSchema.extend({ platform: z.enum(PUSH_PLATFORMS) }))
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      const updatedAt = Timestamp.fromDate(services.getCurrentTime());
      await getPushTokenRef(services.firestore, input.token).set({
        ...input,
        accountId: callerId,
        updatedAt,
      });
    }),

  removeToken: memberProcedure
    .input(tokenInputSchema)
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      const tokenRef = getPushTokenRef(services.firestore, input.token);
      await services.firestore.runTransaction(async (transaction) => {
        if ((await transaction.get(tokenRef)).data()?.accountId === callerId) transaction.delete(tokenRef);
      });
    }),
});
