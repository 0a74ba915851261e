import type { ReactElement } from 'react';
import { OverlayTextInput } from './OverlayTextInput';
import { PanelRow, PanelSection } from './ToolPanelParts';
import type { ToolProps } from './editorTypes';
import { findOperation } from '@/domain/editor/editOperations';

const FIELDS = [
  { name: 'topText', label: 'Top text' },
  { name: 'bottomText', label: 'Bottom text' },
] as const;

export function MemePanel({ operations, previewOperation, commitPreview }: ToolProps): ReactElement {
  const meme = findOperation(operations, 'meme') ?? { type: 'meme', topText: '', bottomText: '' };
  return (
    <PanelSection>
      {FIELDS.map(({ name, label }) => (
        <PanelRow key={name}>
          <OverlayTextInput
            label={label}
            value={meme[name]}
            autoCapitalize="characters"
            onChangeText={(text) => previewOperation({ ...meme, [name]: text })}
            onBlur={commitPreview}
          />
        </PanelRow>
      ))}
    </PanelSection>
  );
}
