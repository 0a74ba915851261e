import type { Auth } from 'firebase/auth';

/** Returns null once another account has signed in, so a late request never runs as the wrong account. */
export async function getAccountIdToken(auth: Auth, accountId: string): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid === accountId ? auth.currentUser.getIdToken() : null;
}
