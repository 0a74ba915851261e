import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { EventValues, RsvpAnswer } from '@/domain/events/eventSchemas';
import type { EventView } from '@/domain/events/eventViews';
import { postDetailsSchema } from '@/domain/media/mediaSchemas';
import { useEnablePush } from '@/hooks/notifications/usePush';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useSession } from '@/hooks/session/useSession';
import type { LocalMedia } from '@/stores/uploads/localMedia';

function useInvalidateEvents(): () => Promise<void> {
  const { trpc, queryClient } = useSession();
  return () => queryClient.invalidateQueries(trpc.events.pathFilter());
}

interface EventDraft {
  eventId: string;
  values: EventValues;
  /** A cover that is not in the upload queue yet. */
  newCover: LocalMedia | null;
}

/** The cover is uploaded as private. The API shows it to whoever can see the event. */
export function useSaveEventMutation(): UseMutationResult<void, Error, EventDraft> {
  const { api, uploadStore } = useSession();
  return useMutation({
    mutationFn: async ({ eventId, values, newCover }) => {
      await api.events.saveEvent.mutate({ eventId, values });
      if (!newCover) return;
      const details = postDetailsSchema.parse({ audience: { privacy: 'private' } });
      await uploadStore.addPost(
        { id: randomUUID(), purpose: 'eventCover', details, createdAtMs: Date.now() },
        [newCover],
      );
    },
    onSuccess: useInvalidateEvents(),
  });
}

export function useCloseEventMutation(
  procedureName: 'cancelEvent' | 'deleteEvent',
): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  const invalidateEvents = useInvalidateEvents();
  return useActionMutation({
    mutationFn: (eventId: string) => api.events[procedureName].mutate({ eventId }),
    onSuccess: () => void invalidateEvents(),
  });
}

function applyAnswer(event: EventView, answer: RsvpAnswer | null): EventView {
  const answerCounts = { ...event.answerCounts };
  if (event.viewerAnswer) answerCounts[event.viewerAnswer] -= 1;
  if (answer) answerCounts[answer] += 1;
  return { ...event, answerCounts, viewerAnswer: answer };
}

/** Shows the answer at once. Quick changes are sent in order, and only the last one refetches. */
export function useRsvpMutation(event: EventView): UseMutationResult<void, Error, RsvpAnswer | null> {
  const { api, trpc, queryClient } = useSession();
  const invalidateEvents = useInvalidateEvents();
  const enablePush = useEnablePush();
  const previousEvent = useRef(event);
  const queryKey = trpc.events.getEvent.queryKey({ eventId: event.id });
  const mutationKey = ['rsvp', event.id];
  return useActionMutation({
    mutationKey,
    scope: { id: event.id },
    mutationFn: (answer: RsvpAnswer | null) => api.events.setRsvp.mutate({ eventId: event.id, answer }),
    onMutate: async (answer) => {
      if (queryClient.isMutating({ mutationKey }) === 1) previousEvent.current = event;
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (current) => current && applyAnswer(current, answer));
    },
    onRollback: () => queryClient.setQueryData(queryKey, previousEvent.current),
    onSuccess: enablePush,
    onSettled: () => void (queryClient.isMutating({ mutationKey }) === 1 && invalidateEvents()),
  });
}
