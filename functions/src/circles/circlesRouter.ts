import { z } from 'zod';
import { getCircleMembers, getCircles, requireOwnCircle } from './circleDocuments';
import { addCircleMember, removeCircleMember } from './circleMemberships';
import { createCircle, deleteCircle } from './writeCircles';
import { circleNameSchema, type CircleView } from '@/domain/circles/circleSchemas';
import { idSchema } from '@/domain/identifiers';
import { cursorSchema } from '@/domain/pagination';
import { getRelationships } from '@/functions/src/access/relationships';
import { listRelatedAccounts } from '@/functions/src/accounts/listRelatedAccounts';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const nameInputSchema = z.object({ name: circleNameSchema });
const memberInputSchema = z.object({ memberId: idSchema });

/** Refuses a `circleId` that is not one of the caller's circles. */
const circleProcedure = memberProcedure
  .input(z.object({ circleId: idSchema }))
  .use(async ({ ctx, input, next }) => {
    requireOwnCircle(
      (await getCircles(ctx.services.firestore).doc(input.circleId).get()).data(),
      ctx.callerId,
    );
    return next();
  });

export const circlesRouter = createRouter({
  /** An account has at most MAX_CIRCLE_COUNT circles, so the list is not paged. */
  listCircles: memberProcedure.query(async ({ ctx }): Promise<CircleView[]> => {
    const { docs } = await getCircles(ctx.services.firestore).where('ownerId', '==', ctx.callerId).get();
    return docs
      .map((snapshot) => ({
        id: snapshot.id,
        name: snapshot.data().name,
        memberCount: snapshot.data().memberCount,
      }))
      .sort((first, second) => first.name.localeCompare(second.name));
  }),

  createCircle: memberProcedure
    .input(nameInputSchema)
    .mutation(({ ctx, input }) => createCircle(ctx.services, ctx.callerId, input.name)),

  renameCircle: circleProcedure.input(nameInputSchema).mutation(async ({ ctx, input }) => {
    await getCircles(ctx.services.firestore).doc(input.circleId).update({ name: input.name });
  }),

  deleteCircle: circleProcedure.mutation(({ ctx, input }) =>
    deleteCircle(ctx.services, ctx.callerId, input.circleId),
  ),

  listMembers: circleProcedure.input(z.object({ cursor: cursorSchema })).query(({ ctx, input }) => {
    const query = getCircleMembers(ctx.services.firestore).where('circleId', '==', input.circleId);
    return listRelatedAccounts(ctx, query, ({ memberId }) => memberId, input.cursor);
  }),

  /** The ids of all the members, for marking them in a picker. */
  listMemberIds: circleProcedure.query(async ({ ctx, input }) => {
    const { docs } = await getRelationships(ctx.services.firestore, ctx.callerId)
      .where('circleIds', 'array-contains', input.circleId)
      .select()
      .get();
    return docs.map(({ id }) => id);
  }),

  addMember: circleProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) => addCircleMember(ctx.services, { ...input, ownerId: ctx.callerId })),

  removeMember: circleProcedure
    .input(memberInputSchema)
    .mutation(({ ctx, input }) =>
      removeCircleMember(ctx.services.firestore, { ...input, ownerId: ctx.callerId }),
    ),
});
