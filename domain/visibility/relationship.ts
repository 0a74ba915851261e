/** How a viewer relates to an owner. */
export interface Relationship {
  /** The viewer follows the owner. */
  isFollower: boolean;
  /** The owner follows the viewer. */
  isFollowee: boolean;
  /** Either account blocks the other. */
  isBlocked: boolean;
  /** The owner's circles that contain the viewer. */
  circleIds: string[];
}

export const NO_RELATIONSHIP: Relationship = {
  isFollower: false,
  isFollowee: false,
  isBlocked: false,
  circleIds: [],
};

/** A viewer, as seen from one owner's content. */
export interface Viewer {
  id: string;
  relationship: Relationship;
}

/** A membership outlives its deleted circle until a task removes it, so only active circles count. */
export function createViewer(id: string, relationship: Relationship, activeCircleIds: string[]): Viewer {
  const circleIds = relationship.circleIds.filter((circleId) => activeCircleIds.includes(circleId));
  return { id, relationship: { ...relationship, circleIds } };
}
