import { startAccountDeletion } from './startAccountDeletion';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

export const accountDeletionRouter = createRouter({
  deleteAccount: memberProcedure.mutation(async ({ ctx: { services, callerId, signedInAtMs = 0 } }) => {
    if (services.getCurrentTime().getTime() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
      throw new ApiError({
        code: 'FORBIDDEN',
        message: `signedInAtMs ${signedInAtMs} is more than MAX_SIGN_IN_AGE_MS (${MAX_SIGN_IN_AGE_MS}) ago`,
        userMessage: 'Enter your password again to delete your account.',
      });
    }
    await startAccountDeletion(services, callerId);
  }),
});
