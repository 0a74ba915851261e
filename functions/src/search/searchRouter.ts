import { z } from 'zod';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import { cursorSchema } from '@/domain/pagination';
import { splitSearchWords } from '@/domain/search/searchTokens';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { createProfileView } from '@/functions/src/accounts/accountViews';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { readPage } from '@/functions/src/firestore/readPage';

export const searchRouter = createRouter({
  /** Finds other accounts in which every word of `text` starts a word of the handle or name. */
  findAccounts: memberProcedure
    .input(z.object({ text: z.string().max(200), cursor: cursorSchema }))
    .query(({ ctx: { services, callerId }, input }) => {
      const words = splitSearchWords(input.text);
      const [longestWord] = [...words].sort((first, second) => second.length - first.length);
      if (!longestWord) return { items: [], nextCursor: null };

      const reader = new AccessReader(services, callerId);
      return readPage({
        query: getAccounts(services.firestore)
          .where('searchTokens', 'array-contains', longestWord)
          .orderBy('sortKey'),
        cursor: input.cursor,
        pageSize: ACCOUNT_PAGE_SIZE,
        createItem: async (snapshot) => {
          const { searchTokens } = snapshot.data();
          if (snapshot.id === callerId || !words.every((word) => searchTokens.includes(word))) return null;
          const access = await reader.readOwnerAccess(snapshot.id);
          return access && createProfileView(services, access);
        },
      });
    }),
});
