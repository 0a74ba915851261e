import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { altTextSchema } from '@/domain/media/mediaSchemas';

interface AltTextFieldProps {
  label?: string;
  altText: string;
  onChange: (altText: string) => void;
}

export function AltTextField({ label = 'Alt text', altText, onChange }: AltTextFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder="Describe what it shows"
      errorMessage={altTextSchema.safeParse(altText).error?.issues[0]?.message}
      value={altText}
      onChangeText={onChange}
    />
  );
}
