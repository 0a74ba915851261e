/** Returns the input of the procedures that take a broadcast. */
export function createScheduledBroadcast(host, audience = { privacy: 'fans' }) {
  return host.api.live.createBroadcast({ title: 'In the studio', audience });
}

export async function createLiveBroadcast(host, audience?) {
  const target = await createScheduledBroadcast(host, audience);
  await host.api.live.startBroadcast(target);
  return target;
}

export async function readRecordedSeconds(viewer, host) {
  return (await viewer.api.media.listMedia({ ownerId: host.id })).items.map(({ durationSec }) => durationSec);
}
