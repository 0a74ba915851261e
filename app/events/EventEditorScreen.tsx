import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { CoverField } from '@/components/events/CoverField';
import { StopListField } from '@/components/events/StopListField';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { EVENT_KINDS, eventSchema, type EventValues } from '@/domain/events/eventSchemas';
import { PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useCoverPicker, useQueuedCover } from '@/hooks/events/useCoverPicker';
import { useSaveEventMutation } from '@/hooks/events/useEventMutations';
import { EVENT_KIND_LABELS } from '@/lib/events/eventLabels';
import { createStopValues } from '@/lib/events/stopValues';

const KIND_OPTIONS = EVENT_KINDS.map((value) => ({ value, label: EVENT_KIND_LABELS[value] }));

export function EventEditorScreen({ navigation, route }: MemberScreenProps<'EventEditor'>): ReactElement {
  const { event } = route.params;
  const [eventId] = useState(() => event?.id ?? randomUUID());
  const { defaultAudience } = useOwnAccount().settings;
  const saveMutation = useSaveEventMutation();
  const form = useForm<EventValues>({
    // The form holds every field, so it needs none of the schema's defaults.
    resolver: zodResolver(eventSchema as z.ZodType<EventValues, EventValues>),
    defaultValues: {
      title: event?.title ?? '',
      kind: event?.kind ?? 'personal',
      description: event?.description ?? '',
      audience: event?.hostDetails?.audience ?? defaultAudience,
      coverMediaId: event?.hostDetails?.coverMediaId ?? null,
      stops: event?.stops ?? [createStopValues()],
    },
  });
  const { control, formState } = form;
  const kind = useController({ control, name: 'kind', rules: { deps: ['stops'] } }).field;
  const audience = useController({ control, name: 'audience' }).field;
  const coverId = useController({ control, name: 'coverMediaId' }).field;
  const { pickedCover, pickCover } = useCoverPicker(coverId.onChange);
  const queuedCover = useQueuedCover(coverId.value);
  const newCover = coverId.value ? pickedCover : null;
  const submitForm = form.handleSubmit((values) => saveMutation.mutate({ eventId, values, newCover }));

  // Leaving after the render that turns the guard off keeps it from asking.
  const { isSuccess: isSaved } = saveMutation;
  useEffect(() => {
    if (isSaved && event) navigation.goBack();
    else if (isSaved) navigation.replace('Event', { eventId });
  }, [isSaved, event, eventId, navigation]);

  return (
    <Screen>
      <ScreenHeader title={event ? 'Edit event' : 'New event'} />
      <ScreenBody>
        <CoverField
          cover={(coverId.value && event?.cover) || null}
          localCover={newCover ?? queuedCover ?? null}
          onPick={pickCover}
          onRemove={() => coverId.onChange(null)}
        />
        <FormTextField control={control} name="title" label="Title" placeholder="Night walk" />
        <ChipField label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
        <StopListField form={form} />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
        <AudiencePicker audience={audience.value} levels={PRIVACY_LEVELS} onChange={audience.onChange} />
      </ScreenBody>
      <ScreenFooter>
        {saveMutation.isError && <ErrorNotice error={saveMutation.error} onRetry={submitForm} />}
        {Object.keys(formState.errors).length > 0 && (
          <Text variant="footnote" color="danger" isCentered>
            Check the details marked in red.
          </Text>
        )}
        <Button label="Save event" isLoading={saveMutation.isPending} onPress={submitForm} />
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved} />
    </Screen>
  );
}
