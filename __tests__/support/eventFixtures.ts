import { randomUUID } from 'node:crypto';

export const MILAN = { id: '3173435', name: 'Milan', region: 'Italy', timeZone: 'Europe/Rome' };
export const NEW_YORK = {
  id: '5128581',
  name: 'New York City',
  region: 'United States',
  timeZone: 'America/New_York',
};

export function createStop(values = {}) {
  return { start: '2099-06-01T18:00', end: '2099-06-01T21:00', venue: 'Studio', city: MILAN, ...values };
}

export function createEventValues(values = {}) {
  return {
    title: 'Opening',
    kind: 'personal',
    description: '',
    audience: { privacy: 'public' },
    coverMediaId: null,
    stops: [createStop()],
    ...values,
  };
}

/** Returns the input of the procedures that take an event. */
export async function saveEvent(host, values = {}, eventId = randomUUID()) {
  await host.api.events.saveEvent({ eventId, values: createEventValues(values) });
  return { eventId };
}
