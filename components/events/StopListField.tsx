import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useFormState, useWatch } from 'react-hook-form';
import { StopFields } from './StopFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { EventValues } from '@/domain/events/eventSchemas';
import { MAX_EVENT_STOPS } from '@/domain/limits';
import { createStopValues } from '@/lib/events/stopValues';

export function StopListField({
  form: { control, getValues },
}: {
  form: UseFormReturn<EventValues>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'stops' });
  const isTour = useWatch({ control, name: 'kind' }) === 'tour';
  const error = useFormState({ control, name: 'stops' }).errors.stops;
  const errorMessage = error?.root?.message ?? error?.message;
  return (
    <>
      {fields.map(({ id }, index) => (
        <StopFields
          key={id}
          control={control}
          index={index}
          title={isTour || fields.length > 1 ? `Stop ${index + 1}` : 'Where and when'}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {errorMessage !== undefined && <Notice icon="alert-circle-outline" isError message={errorMessage} />}
      {isTour && (
        <Button
          label={
            fields.length < MAX_EVENT_STOPS ? 'Add a stop' : `A tour can have up to ${MAX_EVENT_STOPS} stops`
          }
          icon="add"
          variant="secondary"
          isDisabled={fields.length >= MAX_EVENT_STOPS}
          onPress={() => append(createStopValues(getValues('stops').at(-1)), { shouldFocus: false })}
        />
      )}
    </>
  );
}
