import { backend } from './testBackend';

export const INHERIT = { privacy: 'inherit' };
export const NOT_FOUND = { code: 'NOT_FOUND' };

export async function createAlbum(owner, privacy, values = {}) {
  return (await owner.api.albums.createAlbum({ title: 'Album', audience: { privacy }, ...values })).albumId;
}

/** Returns the circle's id and an audience of that circle. */
export async function createCircle(owner, members = [], name = 'Clients') {
  const { id: circleId } = await owner.api.circles.createCircle({ name });
  for (const { id } of members) await owner.api.circles.addMember({ circleId, memberId: id });
  await backend.runDueTasks();
  return { circleId, audience: { privacy: 'circle', circleIds: [circleId] } };
}

export async function listAlbums(viewer, owner, viewAs?) {
  return (await viewer.api.albums.listAlbums({ ownerId: owner.id, viewAs })).items;
}

export async function listIds(pageRequest) {
  return (await pageRequest).items.map(({ id }) => id);
}
