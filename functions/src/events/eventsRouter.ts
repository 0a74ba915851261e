import { z } from 'zod';
import { EVENT_CURSOR_PATTERN } from './EventPageReader';
import { getRsvps } from './eventDocuments';
import { readEventView } from './eventViews';
import { listEvents, listHostEvents } from './listEvents';
import { cancelEvent, deleteEvent, requireOwnEvent, saveEvent, setRsvp } from './writeEvents';
import { EVENT_LIST_NAMES, eventSchema, RSVP_ANSWERS } from '@/domain/events/eventSchemas';
import { idSchema } from '@/domain/identifiers';
import { cursorSchema } from '@/domain/pagination';
import { previewViewerSchema } from '@/domain/visibility/previewViewer';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createProfileReader } from '@/functions/src/access/createProfileReader';
import { listRelatedAccounts } from '@/functions/src/accounts/listRelatedAccounts';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { countRequest } from '@/functions/src/rateLimits/countRequest';

const eventCursorSchema = z.string().regex(EVENT_CURSOR_PATTERN).nullish();
const eventInputSchema = z.object({ eventId: idSchema });

export const eventsRouter = createRouter({
  listEvents: memberProcedure
    .input(z.object({ listName: z.enum(EVENT_LIST_NAMES), cursor: eventCursorSchema }))
    .query(({ ctx, input }) =>
      listEvents(new AccessReader(ctx.services, ctx.callerId), input.listName, input.cursor),
    ),

  listHostEvents: memberProcedure
    .input(z.object({ hostId: idSchema, viewAs: previewViewerSchema.optional(), cursor: eventCursorSchema }))
    .query(async ({ ctx, input: { hostId, viewAs, cursor } }) =>
      listHostEvents(await createProfileReader(ctx, viewAs), hostId, cursor),
    ),

  getEvent: memberProcedure
    .input(eventInputSchema)
    .query(({ ctx, input }) => readEventView(new AccessReader(ctx.services, ctx.callerId), input.eventId)),

  listRespondents: memberProcedure
    .input(eventInputSchema.extend({ answer: z.enum(RSVP_ANSWERS), cursor: cursorSchema }))
    .query(async ({ ctx, input: { eventId, answer, cursor } }) => {
      await requireOwnEvent(ctx.services, ctx.callerId, eventId);
      const query = getRsvps(ctx.services.firestore)
        .where('eventId', '==', eventId)
        .where('answer', '==', answer);
      return listRelatedAccounts(ctx, query, ({ accountId }) => accountId, cursor);
    }),

  saveEvent: memberProcedure
    .input(eventInputSchema.extend({ values: eventSchema }))
    .mutation(async ({ ctx: { services, callerId }, input: { eventId, values } }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      await countRequest(services, callerId, 'event');
      await saveEvent(services, callerId, eventId, values);
    }),

  cancelEvent: memberProcedure
    .input(eventInputSchema)
    .mutation(async ({ ctx, input }) =>
      cancelEvent(ctx.services, await requireOwnEvent(ctx.services, ctx.callerId, input.eventId)),
    ),

  deleteEvent: memberProcedure
    .input(eventInputSchema)
    .mutation(async ({ ctx, input }) =>
      deleteEvent(ctx.services, await requireOwnEvent(ctx.services, ctx.callerId, input.eventId)),
    ),

  setRsvp: memberProcedure
    .input(eventInputSchema.extend({ answer: z.enum(RSVP_ANSWERS).nullable() }))
    .mutation(({ ctx, input }) => setRsvp(ctx.services, ctx.callerId, input.eventId, input.answer)),
});
