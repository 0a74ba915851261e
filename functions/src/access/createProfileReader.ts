import { AccessReader, type OwnerAccess } from './AccessReader';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { createViewer, NO_RELATIONSHIP, type Relationship } from '@/domain/visibility/relationship';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** `idSchema` excludes "_", so no account or audience has this id. */
const ANONYMOUS_VIEWER_ID = 'preview_viewer';

/** Reads as another viewer, but only the caller's own content. */
class PreviewReader extends AccessReader {
  constructor(
    services: ServerServices,
    viewerId: string,
    private readonly callerId: string,
    private readonly assumedRelationship?: Relationship,
  ) {
    super(services, viewerId);
  }

  override async readOwnerAccess(ownerId: string): Promise<OwnerAccess | null> {
    const access = ownerId === this.callerId ? await super.readOwnerAccess(ownerId) : null;
    if (!access || !this.assumedRelationship) return access;
    const viewer = createViewer(this.viewerId, this.assumedRelationship, access.account.activeCircleIds);
    return { ...access, viewer };
  }
}

/** Returns the caller's reader or, with `viewAs`, one that sees the caller's profile as that viewer does. */
export async function createProfileReader(
  { services, callerId }: { services: ServerServices; callerId: string },
  viewAs?: PreviewViewer,
): Promise<AccessReader> {
  const callerReader = new AccessReader(services, callerId);
  if (!viewAs) return callerReader;
  if (viewAs.type === 'account') {
    await callerReader.requireOwnerAccess(viewAs.accountId);
    return new PreviewReader(services, viewAs.accountId, callerId);
  }
  return new PreviewReader(services, ANONYMOUS_VIEWER_ID, callerId, {
    ...NO_RELATIONSHIP,
    isFollower: viewAs.type === 'follower' || viewAs.type === 'friend',
    isFollowee: viewAs.type === 'friend',
    circleIds: viewAs.type === 'circle' ? [viewAs.circleId] : [],
  });
}
