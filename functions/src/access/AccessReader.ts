import type { DocumentReference, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getRelationships } from './relationships';
import type { Audience, MediaAudience } from '@/domain/visibility/audience';
import { canViewContent } from '@/domain/visibility/canViewContent';
import { createViewer, NO_RELATIONSHIP, type Viewer } from '@/domain/visibility/relationship';
import { getAccounts, type AccountDocument } from '@/functions/src/accounts/accountDocuments';
import { getAlbumAudience, getAlbums } from '@/functions/src/albums/albumDocuments';
import { createNotFoundError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** An account that the viewer may know of, and how the viewer relates to it. */
export interface OwnerAccess {
  ownerId: string;
  account: AccountDocument;
  viewer: Viewer;
}

interface StoredContent {
  ownerId: string;
  audience: MediaAudience;
  albumId?: string | null;
}

/**
 * Loads what `canViewContent` needs for one viewer, and reads each document once.
 * Create one for each procedure call or task, so that its documents are current.
 */
export class AccessReader {
  private readonly documents = new Map<string, Promise<unknown>>();
  private blockedIds?: Promise<string[]>;

  constructor(
    readonly services: ServerServices,
    readonly viewerId: string,
  ) {}

  /** Returns null if the account is missing or deleted, or if either account blocks the other. */
  async readOwnerAccess(ownerId: string): Promise<OwnerAccess | null> {
    const { firestore } = this.services;
    const [account, relationship = NO_RELATIONSHIP] = await Promise.all([
      this.readDocument(getAccounts(firestore).doc(ownerId)),
      ownerId === this.viewerId
        ? undefined
        : this.readDocument(getRelationships(firestore, ownerId).doc(this.viewerId)),
    ]);
    if (!account || account.deletedAt || relationship.isBlocked) return null;
    return { ownerId, account, viewer: createViewer(this.viewerId, relationship, account.activeCircleIds) };
  }

  async requireOwnerAccess(ownerId: string): Promise<OwnerAccess> {
    const access = await this.readOwnerAccess(ownerId);
    if (!access) throw createNotFoundError();
    return access;
  }

  async readAlbumAudience({ ownerId, albumId }: StoredContent): Promise<Audience | null> {
    if (!albumId) return null;
    return getAlbumAudience(
      await this.readDocument(getAlbums(this.services.firestore).doc(albumId)),
      ownerId,
    );
  }

  async canViewContent(content: StoredContent): Promise<boolean> {
    const [access, albumAudience] = await Promise.all([
      this.readOwnerAccess(content.ownerId),
      this.readAlbumAudience(content),
    ]);
    return access !== null && canViewContent(access.viewer, { ...content, albumAudience });
  }

  /** The accounts that block the viewer or that the viewer blocks. */
  readBlockedIds(): Promise<string[]> {
    this.blockedIds ??= getRelationships(this.services.firestore, this.viewerId)
      .where('isBlocked', '==', true)
      .select()
      .get()
      .then(({ docs }) => docs.map(({ id }) => id));
    return this.blockedIds;
  }

  /** Saves a later `readDocument` the read of a document that a query has returned. */
  keepDocument<Document>(snapshot: QueryDocumentSnapshot<Document>): Document {
    const document = snapshot.data();
    this.documents.set(snapshot.ref.path, Promise.resolve(document));
    return document;
  }

  readDocument<Document>(ref: DocumentReference<Document>): Promise<Document | undefined> {
    if (!this.documents.has(ref.path)) {
      this.documents.set(
        ref.path,
        ref.get().then((snapshot) => snapshot.data()),
      );
    }
    return this.documents.get(ref.path) as Promise<Document | undefined>;
  }
}
