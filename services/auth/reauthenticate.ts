import { FirebaseError } from 'firebase/app';
import { EmailAuthProvider, reauthenticateWithCredential, type Auth, type User } from 'firebase/auth';
import { UserFacingError } from '@/services/api/apiErrors';

const WRONG_PASSWORD_CODES = ['auth/wrong-password', 'auth/invalid-credential'];

/** Checks the password, and gives the user's ID token a new sign-in time. */
export async function reauthenticateUser({ currentUser }: Auth, password: string): Promise<User> {
  if (!currentUser?.email)
    throw new UserFacingError('auth.currentUser is null or has no email', 'Sign in again to continue.');
  try {
    return (
      await reauthenticateWithCredential(
        currentUser,
        EmailAuthProvider.credential(currentUser.email, password),
      )
    ).user;
  } catch (error) {
    if (error instanceof FirebaseError && WRONG_PASSWORD_CODES.includes(error.code))
      throw new UserFacingError(error.code, 'That is not your current password.');
    throw error;
  }
}
