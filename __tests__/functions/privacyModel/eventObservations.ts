import { backend } from '../../support/testBackend';
import { collectFacts, readIfFound } from './facts';
import { isBlockedEitherWay, isFollowing, listAdmittingContent } from './model';
import { listDeliveredComments } from '@/dev/backend/liveComments';

const listLiveBroadcasts = (model) => model.broadcasts.filter(({ isLive }) => isLive);

const events = {
  read: async (model, viewer) => [
    ...(await viewer.api.events.listEvents({ listName: 'upcoming' })).items.map(({ id }) => `upcoming ${id}`),
    ...(await collectFacts(model.events, async ({ id, owner }) => {
      const profilePage = await readIfFound(viewer.api.events.listHostEvents({ hostId: owner.id }));
      const event = await readIfFound(viewer.api.events.getEvent({ eventId: id }));
      return [...(profilePage?.items ?? []).map((item) => `profile ${item.id}`), ...(event ? [id] : [])];
    })),
  ],
  listExpected: (model, viewer) =>
    listAdmittingContent(model, viewer, model.events).flatMap(({ id, owner }) => [
      id,
      `profile ${id}`,
      ...(isFollowing(model, viewer, owner) ? [`upcoming ${id}`] : []),
    ]),
};

const streams = {
  read: (model, viewer) =>
    collectFacts(listLiveBroadcasts(model), async ({ id: broadcastId }) => [
      ...((await readIfFound(viewer.api.live.getBroadcast({ broadcastId }))) ? [broadcastId] : []),
      ...((await readIfFound(viewer.api.live.createStreamAccess({ broadcastId })))
        ? [`token ${broadcastId}`]
        : []),
    ]),
  listExpected: (model, viewer) =>
    listAdmittingContent(model, viewer, listLiveBroadcasts(model)).flatMap(({ id }) => [id, `token ${id}`]),
};

// The row lists a broadcast for those who were in its audience when it started.
const liveRow = {
  isUpperBound: true,
  read: async (_, viewer) => (await viewer.api.live.listLiveBroadcasts()).map(({ id }) => id),
  listExpected: streams.listExpected,
};

// The rules tests cover the audience, so this reads only the broadcasts that admit the viewer.
const liveComments = {
  read: (model, viewer) =>
    collectFacts(listAdmittingContent(model, viewer, listLiveBroadcasts(model)), async ({ id }) => {
      await viewer.api.live.createStreamAccess({ broadcastId: id });
      return listDeliveredComments(backend, viewer, id);
    }),
  listExpected: (model, viewer) =>
    listAdmittingContent(model, viewer, listLiveBroadcasts(model))
      .flatMap(({ comments }) => comments)
      .filter(({ sender }) => sender !== viewer && !isBlockedEitherWay(model, sender, viewer))
      .map(({ text }) => text),
};

export const EVENT_OBSERVATIONS = { events, streams, liveRow, liveComments };
