import { initTRPC, type TRPCError } from '@trpc/server';
import { ZodError } from 'zod';
import { ApiError } from './errors';
import { getDeletedAccountRef } from '@/functions/src/accounts/accountDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** One context serves all the calls of a batched HTTP request. */
export interface ApiContext {
  services: ServerServices;
  /** The uid of the verified ID token. */
  callerId: string | null;
  /** When the caller last entered their password. */
  signedInAtMs?: number;
  /** Absent for a call from within the process. */
  clientAddress?: string;
}

function getUserMessage(error: TRPCError): string | null {
  if (error instanceof ApiError) return error.userMessage;
  if (error.code === 'BAD_REQUEST' && error.cause instanceof ZodError)
    return error.cause.issues[0]?.message ?? null;
  return null;
}

const trpc = initTRPC.context<ApiContext>().create({
  isDev: false,
  errorFormatter: ({ shape, error }) => ({
    ...shape,
    // An unexpected error can name documents and keys that the caller must not learn.
    message: error.code === 'INTERNAL_SERVER_ERROR' ? 'internal error' : shape.message,
    data: { ...shape.data, userMessage: getUserMessage(error) },
  }),
});

export const createRouter = trpc.router;

export const publicProcedure = trpc.procedure;

/** Requires a signed-in caller. An ID token outlives its account, so deleted uids are refused. */
export const memberProcedure = trpc.procedure.use(async ({ ctx: { services, callerId }, next }) => {
  if (callerId === null || (await getDeletedAccountRef(services.firestore, callerId).get()).exists) {
    throw new ApiError({
      code: 'UNAUTHORIZED',
      message: 'the ID token is missing or invalid, or its uid is in deletedAccounts',
      userMessage: 'Sign in again to continue.',
    });
  }
  return next({ ctx: { callerId } });
});
