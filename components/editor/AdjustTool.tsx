import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PanelSection, SliderRow } from './ToolPanelParts';
import type { ToolProps } from './editorTypes';
import { findOperation } from '@/domain/editor/editOperations';

const SETTINGS = [
  { name: 'exposure', label: 'Exposure' },
  { name: 'contrast', label: 'Contrast' },
  { name: 'saturation', label: 'Saturation' },
  { name: 'warmth', label: 'Warmth' },
] as const;

const NEUTRAL_ADJUSTMENT = { type: 'adjust', exposure: 0, contrast: 0, saturation: 0, warmth: 0 } as const;
/** A finger cannot hit the centre exactly. */
const SNAP_DISTANCE = 0.04;

export function AdjustPanel({ operations, previewOperation, commitPreview }: ToolProps): ReactElement {
  const adjustment = findOperation(operations, 'adjust') ?? NEUTRAL_ADJUSTMENT;
  return (
    <PanelSection>
      <View>
        {SETTINGS.map(({ name, label }) => (
          <SliderRow
            key={name}
            label={label}
            min={-1}
            value={adjustment[name]}
            valueText={`${adjustment[name] > 0 ? '+' : ''}${Math.round(100 * adjustment[name])}`}
            onChange={(amount) =>
              previewOperation({ ...adjustment, [name]: Math.abs(amount) < SNAP_DISTANCE ? 0 : amount })
            }
            onChangeEnd={commitPreview}
          />
        ))}
      </View>
    </PanelSection>
  );
}
