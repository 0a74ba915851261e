import { Timestamp } from 'firebase-admin/firestore';

export interface CreationFields {
  createdAt: Timestamp;
  /** Orders documents by creation time. */
  sortKey: string;
}

export function createCreationFields(now: Date, documentId: string): CreationFields {
  return { createdAt: Timestamp.fromDate(now), sortKey: `${now.toISOString()}_${documentId}` };
}
