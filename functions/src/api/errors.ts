import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server';

/** An expected refusal. `message` is for developers and `userMessage` is shown in the app. */
export class ApiError extends TRPCError {
  readonly userMessage: string;

  constructor(options: { code: TRPC_ERROR_CODE_KEY; message: string; userMessage: string }) {
    super(options);
    this.userMessage = options.userMessage;
  }
}

/** The one response for hidden, blocked, deleted and nonexistent content, so that none can be told apart. */
export function createNotFoundError(): ApiError {
  return new ApiError({
    code: 'NOT_FOUND',
    message: 'the resource does not exist or is not visible to the caller',
    userMessage: 'This is no longer available.',
  });
}
