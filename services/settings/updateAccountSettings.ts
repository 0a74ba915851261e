import { doc, serverTimestamp, updateDoc, type Firestore } from 'firebase/firestore';
import type { AccountSettings } from '@/domain/accounts/accountViews';
import { confirmWrite } from '@/services/firestore/confirmWrite';

export function updateAccountSettings(
  firestore: Firestore,
  accountId: string,
  change: Partial<AccountSettings>,
): Promise<void> {
  return confirmWrite(
    updateDoc(doc(firestore, 'accountSettings', accountId), { ...change, updatedAt: serverTimestamp() }),
  );
}
