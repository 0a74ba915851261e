import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { keywordsSchema, parseKeywords } from '@/domain/media/mediaSchemas';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

interface KeywordsFieldProps {
  keywords: string[];
  onChange: (keywords: string[]) => void;
}

export function KeywordsField({ keywords, onChange }: KeywordsFieldProps): ReactElement {
  const sheet = useDisclosure();
  const [text, setText] = useState('');
  const result = keywordsSchema.safeParse([...keywords, ...parseKeywords(text)]);

  function addKeywords(): void {
    if (!result.success) return;
    onChange(result.data);
    setText('');
    sheet.onClose();
  }

  return (
    <ChipGroup>
      {keywords.map((keyword) => (
        <Chip
          key={keyword}
          label={keyword}
          accessibilityLabel={`Remove keyword ${keyword}`}
          trailingIcon="close"
          onPress={() => onChange(keywords.filter((other) => other !== keyword))}
        />
      ))}
      <Chip label="Keyword" accessibilityLabel="Add keywords" icon="add" onPress={sheet.onOpen} />
      <Sheet {...sheet} title="Add keywords">
        <TextField
          label="Keywords"
          placeholder="street, black and white"
          hint="Separate keywords with commas."
          errorMessage={result.error?.issues[0]?.message}
          value={text}
          onChangeText={setText}
          onSubmitEditing={addKeywords}
          autoCapitalize="none"
          autoFocus
        />
        <Button label="Add" isDisabled={!result.success} onPress={addKeywords} />
      </Sheet>
    </ChipGroup>
  );
}
