import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayTextInput } from './OverlayTextInput';
import { PanelHint, PanelRow, PanelSection, SliderRow } from './ToolPanelParts';
import type { ToolProps } from './editorTypes';
import { ColorPicker } from '@/components/drawing/ColorPicker';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { findLayer } from '@/domain/editor/editOperations';
import { useIsKeyboardShown } from '@/hooks/ui/useIsKeyboardShown';
import { createTextLayer, MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/lib/editor/createLayers';
import { getTurnAngleRad } from '@/lib/editor/editGeometry';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const ANGLE_STEP_DEGREES = 3;

export function TextPanel({
  operations,
  geometry,
  selection,
  onSelect,
  ...controls
}: ToolProps): ReactElement {
  const { previewOperation, commitPreview, applyOperation } = controls;
  const isTyping = useIsKeyboardShown();
  const layer = findLayer(operations, 'text', selection);

  function addText(): void {
    const newLayer = createTextLayer(randomUUID(), geometry);
    commitPreview();
    previewOperation(newLayer);
    onSelect(newLayer.id);
  }

  if (!layer) {
    return (
      <PanelSection>
        <PanelHint>Drag text to move it. Pinch and twist to resize and turn it.</PanelHint>
        <Button label="Add text" icon="add" variant="secondary" onPress={addText} />
      </PanelSection>
    );
  }
  const shownRad = layer.rotationRad + getTurnAngleRad(geometry);
  const angleDegrees = Math.round(Math.atan2(Math.sin(shownRad), Math.cos(shownRad)) * DEGREES_PER_RADIAN);
  return (
    <PanelSection>
      <PanelRow>
        <OverlayTextInput
          key={layer.id}
          label="Your text"
          value={layer.text}
          autoFocus={layer.text === ''}
          onChangeText={(text) => previewOperation({ ...layer, text })}
          onBlur={commitPreview}
        />
        <IconButton
          icon="trash-outline"
          label="Delete text"
          size="md"
          onPress={() => controls.removeOperations(layer.id)}
        />
        <IconButton icon="add" label="Add text" onPress={addText} />
      </PanelRow>
      <View>
        <ColorPicker
          label="Text colour"
          color={layer.color}
          onChange={(color) => applyOperation({ ...layer, color })}
        />
        {!isTyping && (
          <>
            <SliderRow
              label="Size"
              min={MIN_TEXT_SIZE}
              max={MAX_TEXT_SIZE}
              value={layer.fontSize}
              valueText={String(Math.round((100 * layer.fontSize) / MAX_TEXT_SIZE))}
              onChange={(fontSize) => previewOperation({ ...layer, fontSize })}
              onChangeEnd={commitPreview}
            />
            <SliderRow
              label="Angle"
              min={-180}
              max={180}
              value={angleDegrees}
              valueText={`${angleDegrees}°`}
              onChange={(degrees) => {
                const steppedDegrees = ANGLE_STEP_DEGREES * Math.round(degrees / ANGLE_STEP_DEGREES);
                previewOperation({
                  ...layer,
                  rotationRad: steppedDegrees / DEGREES_PER_RADIAN - getTurnAngleRad(geometry),
                });
              }}
              onChangeEnd={commitPreview}
            />
          </>
        )}
      </View>
    </PanelSection>
  );
}
