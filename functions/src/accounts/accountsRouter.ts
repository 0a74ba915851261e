import { z } from 'zod';
import { getAccounts, getHandleRef } from './accountDocuments';
import { createAccountSummary, createProfileView, readOwnAccountView } from './accountViews';
import { setAvatar } from './avatars';
import { createAccount } from './createAccount';
import { handleSchema, newAccountSchema, profileSchema } from '@/domain/accounts/accountSchemas';
import { cityIdSchema } from '@/domain/cities/cities';
import { idSchema } from '@/domain/identifiers';
import { timeZoneSchema } from '@/domain/journal/journalDate';
import { MAX_AUDIENCE_ACCOUNTS } from '@/domain/limits';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure, publicProcedure } from '@/functions/src/api/trpc';
import { createCityView, requireCity } from '@/functions/src/cities/cityIndex';
import { countSignUp } from '@/functions/src/rateLimits/countRequest';
import { addKnownCity, indexAccount } from '@/functions/src/search/indexAccount';

const handleInputSchema = z.object({ handle: handleSchema });

export const accountsRouter = createRouter({
  checkHandle: publicProcedure.input(handleInputSchema).query(async ({ ctx, input }) => {
    const claim = await getHandleRef(ctx.services.firestore, input.handle).get();
    return { isAvailable: !claim.exists };
  }),

  createAccount: memberProcedure
    .input(newAccountSchema.extend({ timeZone: timeZoneSchema.catch('UTC') }))
    .mutation(async ({ ctx, input }) => {
      if (ctx.clientAddress) await countSignUp(ctx.services, ctx.clientAddress);
      await createAccount(ctx.services, ctx.callerId, input);
      await indexAccount(ctx.services, ctx.callerId);
    }),

  getOwnAccount: memberProcedure.query(({ ctx }) => readOwnAccountView(ctx.services, ctx.callerId)),

  getProfile: memberProcedure
    .input(handleInputSchema)
    .query(async ({ ctx: { services, callerId }, input }) => {
      const claim = (await getHandleRef(services.firestore, input.handle).get()).data();
      if (!claim) throw createNotFoundError();
      return createProfileView(
        services,
        await new AccessReader(services, callerId).requireOwnerAccess(claim.accountId),
      );
    }),

  /** Leaves out the accounts that are missing or hidden from the caller. */
  listSummaries: memberProcedure
    .input(z.object({ accountIds: z.array(idSchema).max(MAX_AUDIENCE_ACCOUNTS) }))
    .query(async ({ ctx: { services, callerId }, input }) => {
      const reader = new AccessReader(services, callerId);
      const accesses = await Promise.all(
        input.accountIds.map((accountId) => reader.readOwnerAccess(accountId)),
      );
      return Promise.all(
        accesses.filter((access) => access !== null).map((access) => createAccountSummary(services, access)),
      );
    }),

  updateProfile: memberProcedure
    .input(profileSchema.partial({ keywords: true }).extend({ cityId: cityIdSchema.nullish() }))
    .mutation(async ({ ctx: { services, callerId }, input: { cityId, keywords = [], ...values } }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      const city = cityId ? createCityView(await requireCity(cityId)) : null;
      if (city) await addKnownCity(services, city.id);
      await getAccounts(services.firestore)
        .doc(callerId)
        .update({ ...values, keywords, city });
      await indexAccount(services, callerId);
    }),

  removeAvatar: memberProcedure.mutation(({ ctx }) => setAvatar(ctx.services, ctx.callerId, null)),
});
