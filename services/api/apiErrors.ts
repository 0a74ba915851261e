import { isTRPCClientError } from '@trpc/client';
import type { TRPC_ERROR_CODE_KEY } from '@trpc/server';
import { FirebaseError } from 'firebase/app';
import type { ApiRouter } from '@/functions/src/api/apiRouter';

/** The request did not reach the API: no network, a timeout or a captive portal. */
export class ConnectionError extends Error {}

/** A refusal on the device. `message` is for developers and `userMessage` is shown in the app. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
  }
}

const WRONG_CREDENTIALS_MESSAGE = 'The e-mail or password is not right.';

const FIREBASE_MESSAGES: Record<string, string> = {
  'auth/email-already-in-use': 'This e-mail already has an account. Sign in instead.',
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Enter a valid e-mail address.',
  'auth/weak-password': 'Choose a stronger password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, then try again.',
  'auth/user-disabled': 'This account has been turned off.',
};

export function isConnectionError(error: unknown): boolean {
  if (isTRPCClientError(error)) return isConnectionError(error.cause);
  return (
    error instanceof ConnectionError ||
    (error instanceof FirebaseError && error.code === 'auth/network-request-failed')
  );
}

export function getApiErrorCode(error: unknown): TRPC_ERROR_CODE_KEY | null {
  return (isTRPCClientError<ApiRouter>(error) && error.data?.code) || null;
}

/** The content is hidden, blocked, deleted or nonexistent. This is final. */
export function isUnavailableError(error: unknown): boolean {
  return (
    getApiErrorCode(error) === 'NOT_FOUND' ||
    (error instanceof FirebaseError && error.code === 'permission-denied')
  );
}

/** Returns the sentence that the user reads for any error. */
export function getErrorMessage(error: unknown): string {
  if (isConnectionError(error)) return 'You’re offline. Check your connection and try again.';
  if (error instanceof UserFacingError) return error.userMessage;
  const apiMessage = isTRPCClientError<ApiRouter>(error) ? error.data?.userMessage : null;
  const firebaseMessage = error instanceof FirebaseError ? FIREBASE_MESSAGES[error.code] : null;
  return apiMessage ?? firebaseMessage ?? 'Something went wrong. Please try again.';
}
