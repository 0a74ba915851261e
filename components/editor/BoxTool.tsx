import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { RectHandles } from './RectHandles';
import { PanelHint, PanelRow, PanelSection } from './ToolPanelParts';
import type { ToolOverlayProps, ToolProps } from './editorTypes';
import { ColorPicker } from '@/components/drawing/ColorPicker';
import { Button } from '@/components/ui/Button';
import { findLayer } from '@/domain/editor/editOperations';
import { createBoxLayer } from '@/lib/editor/createLayers';
import { toOutputRect, toSourceRect } from '@/lib/editor/editGeometry';

export function BoxPanel({
  operations,
  geometry,
  selection,
  onSelect,
  applyOperation,
  removeOperations,
}: ToolProps): ReactElement {
  const box = findLayer(operations, 'box', selection);

  function addBox(): void {
    const newBox = createBoxLayer(randomUUID(), geometry);
    applyOperation(newBox);
    onSelect(newBox.id);
  }

  return (
    <PanelSection>
      <PanelHint>Cover a face or a sign. Only you keep the original.</PanelHint>
      {box && (
        <ColorPicker
          label="Box colour"
          color={box.color}
          onChange={(color) => applyOperation({ ...box, color })}
        />
      )}
      <PanelRow>
        <Button label="Add box" icon="add" variant="secondary" onPress={addBox} />
        {box && (
          <Button
            label="Delete"
            accessibilityLabel="Delete box"
            icon="trash-outline"
            variant="secondary"
            onPress={() => removeOperations(box.id)}
          />
        )}
      </PanelRow>
    </PanelSection>
  );
}

export function BoxOverlay({ operations, geometry, stageSize, ...tool }: ToolOverlayProps): ReactElement {
  return (
    <>
      {operations
        .filter((operation) => operation.type === 'box')
        .map((box, index) => (
          <RectHandles
            key={box.id}
            label={`Box ${index + 1}`}
            rect={toOutputRect(geometry, box.rect)}
            stageSize={stageSize}
            isSelected={box.id === tool.selection}
            onSelect={() => tool.onSelect(box.id)}
            onChange={(rect) => tool.previewOperation({ ...box, rect: toSourceRect(geometry, rect) })}
            onChangeEnd={tool.commitPreview}
          />
        ))}
    </>
  );
}
