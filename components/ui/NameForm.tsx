import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { TextField } from './TextField';

interface NameFormProps {
  label: string;
  hint: string;
  schema: z.ZodString;
  initialName?: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (name: string) => void;
}

/** The content of a sheet that asks for one name. */
export function NameForm({
  label,
  hint,
  schema,
  initialName = '',
  submitLabel,
  mutation,
  onSubmit,
}: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(name);

  function submitName(): void {
    setIsSubmitted(true);
    if (result.success && !mutation.isPending) onSubmit(result.data);
  }

  return (
    <>
      <TextField
        label={label}
        hint={hint}
        errorMessage={isSubmitted ? result.error?.issues[0]?.message : undefined}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        autoFocus
      />
      {mutation.error && <ErrorNotice error={mutation.error} onRetry={submitName} />}
      <Button label={submitLabel} isLoading={mutation.isPending} onPress={submitName} />
    </>
  );
}
