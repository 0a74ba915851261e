import { randomUUID } from 'node:crypto';
import { saveEvent } from '../../support/eventFixtures';
import { backend } from '../../support/testBackend';
import { pickAudience } from './contentOperations';
import { listAudienceMembers } from './model';
import { sendLiveComment } from '@/dev/backend/liveComments';

// Each title is a unique string, so a notification that shows one can be traced to its content.

/** Creates an event, or gives an existing one a new audience. */
async function setEventAudience(context) {
  const { model, random } = context;
  if (model.events.length < 2)
    model.events.unshift({ id: randomUUID(), owner: model.authors[model.events.length] });
  const event = model.events.find(({ audience }) => !audience) ?? random.pickItem(model.events);
  event.audience = pickAudience(context, event.owner);
  await saveEvent(event.owner, { title: event.id, audience: event.audience }, event.id);
  return [event.id, event.audience];
}

/** Replaces the host's live broadcast. The model's clock is stopped, so none times out. */
async function startBroadcast(context) {
  const { model, random } = context;
  const owner = random.pickItem(model.authors);
  const audience = pickAudience(context, owner, ['fans', 'friends', 'circle', 'individuals']);
  const isEmpty =
    ['circle', 'individuals'].includes(audience.privacy) &&
    audience.circleIds.length + audience.accountIds.length === 0;
  if (isEmpty) return null;
  const previous = model.broadcasts.find((broadcast) => broadcast.owner === owner && broadcast.isLive);
  if (previous) {
    await owner.api.live.endBroadcast({ broadcastId: previous.id });
    previous.isLive = false;
  }
  const title = randomUUID();
  const { broadcastId } = await owner.api.live.createBroadcast({ title, audience });
  await owner.api.live.startBroadcast({ broadcastId });
  model.broadcasts.push({ id: broadcastId, title, owner, audience, isLive: true, comments: [] });
  return [owner.handle, broadcastId, audience];
}

async function addLiveComment({ model, random }) {
  const broadcast = random.pickItem(model.broadcasts.filter(({ isLive }) => isLive));
  if (!broadcast) return null;
  const sender = random.pickItem(listAudienceMembers(model, broadcast.owner, broadcast.audience));
  const text = randomUUID();
  await sendLiveComment(backend, sender, broadcast.id, text);
  broadcast.comments.push({ sender, text });
  return [sender.handle, broadcast.id];
}

export const EVENT_OPERATIONS = [
  { run: setEventAudience, weight: 2, readySetupCount: 2 },
  { run: startBroadcast, weight: 2, readySetupCount: 2 },
  { run: addLiveComment, weight: 2, readySetupCount: 4 },
];
