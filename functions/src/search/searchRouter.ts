import { z } from 'zod';
import { findAccounts, SEARCH_CURSOR_PATTERN } from './findAccounts';
import { indexAccount } from './indexAccount';
import { MAX_SEARCH_LENGTH } from '@/domain/limits';
import { searchFiltersSchema } from '@/domain/search/searchSchemas';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { suggestCities } from '@/functions/src/cities/cityIndex';
import { countRequest } from '@/functions/src/rateLimits/countRequest';

export const searchRouter = createRouter({
  findAccounts: memberProcedure
    .input(
      searchFiltersSchema.extend({
        shouldIncludeMedia: z.boolean().default(false),
        cursor: z.string().regex(SEARCH_CURSOR_PATTERN).nullish(),
      }),
    )
    .query(async ({ ctx: { services, callerId }, input }) => {
      await countRequest(services, callerId, 'search');
      return findAccounts(new AccessReader(services, callerId), input);
    }),

  suggestCities: memberProcedure
    .input(z.object({ text: z.string().max(MAX_SEARCH_LENGTH) }))
    .query(({ input }) => suggestCities(input.text)),

  setHiddenFromSearch: memberProcedure
    .input(z.object({ isHidden: z.boolean() }))
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      await getAccounts(services.firestore).doc(callerId).update({ isHiddenFromSearch: input.isHidden });
      await indexAccount(services, callerId);
    }),
});
