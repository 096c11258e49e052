import { getShareId } from '@/domain/sharing/locationShare';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

/** Ends the shares in both directions. It only writes, so it can follow other writes of `transaction`. */
export function endSharesBetween(
  firestore: Firestore,
  transaction: Transaction,
  userA: string,
  userB: string,
): void {
  transaction.delete(firestore.doc(`locationShares/${getShareId(userA, userB)}`));
  transaction.delete(firestore.doc(`locationShares/${getShareId(userB, userA)}`));
}
