import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectHandles } from './RectHandles';
import { ChipScroller, PanelRow, PanelSection } from './ToolPanelParts';
import type { ToolOverlayProps, ToolProps } from './editorTypes';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { findOperation } from '@/domain/editor/editOperations';
import { useColors } from '@/hooks/ui/useTheme';
import { toOutputRect, toSourceRect } from '@/lib/editor/editGeometry';
import { getCenteredRect, scaleRect, UNIT_RECT } from '@/lib/editor/rects';

const ASPECT_RATIOS = { '1:1': 1, '4:5': 4 / 5, '3:2': 3 / 2, '16:9': 16 / 9, '9:16': 9 / 16 };

export function CropPanel({
  operations,
  geometry,
  selection,
  onSelect,
  applyOperation,
  removeOperations,
}: ToolProps): ReactElement {
  function rotatePhoto(): void {
    const quarterTurnCount = (geometry.quarterTurnCount + 1) % 4;
    if (quarterTurnCount === 0) removeOperations('rotate');
    else applyOperation({ type: 'rotate', quarterTurnCount });
    onSelect(null);
  }

  return (
    <PanelSection>
      <ChipScroller label="Shape">
        <Chip label="Free" isSelected={selection === null} onPress={() => onSelect(null)} />
        {Object.entries(ASPECT_RATIOS).map(([label, aspectRatio]) => (
          <Chip
            key={label}
            label={label}
            isSelected={selection === label}
            onPress={() => {
              applyOperation({
                type: 'crop',
                rect: toSourceRect(geometry, getCenteredRect(geometry.outputSize, aspectRatio)),
              });
              onSelect(label);
            }}
          />
        ))}
      </ChipScroller>
      <PanelRow>
        <Button label="Rotate" icon="refresh" variant="secondary" onPress={rotatePhoto} />
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={!findOperation(operations, 'crop') && geometry.quarterTurnCount === 0}
          onPress={() => {
            removeOperations('crop', 'rotate');
            onSelect(null);
          }}
        />
      </PanelRow>
    </PanelSection>
  );
}

/** Lies over the uncropped photo, and dims what the crop leaves out. */
export function CropOverlay({
  operations,
  geometry,
  stageSize,
  selection,
  previewOperation,
  commitPreview,
}: ToolOverlayProps): ReactElement {
  const { mediaOverlay } = useColors();
  const rect = toOutputRect(geometry, findOperation(operations, 'crop')?.rect ?? UNIT_RECT);
  const { x, y, width, height } = scaleRect(rect, stageSize);
  const dimmedBorder = {
    borderColor: mediaOverlay,
    borderLeftWidth: x,
    borderTopWidth: y,
    borderRightWidth: Math.max(stageSize.width - x - width, 0),
    borderBottomWidth: Math.max(stageSize.height - y - height, 0),
  };
  return (
    <>
      <View pointerEvents="none" style={[StyleSheet.absoluteFill, dimmedBorder]} />
      <RectHandles
        label="Crop area"
        rect={rect}
        stageSize={stageSize}
        isSelected
        isAspectLocked={selection !== null}
        onChange={(nextRect) => previewOperation({ type: 'crop', rect: toSourceRect(geometry, nextRect) })}
        onChangeEnd={commitPreview}
      />
    </>
  );
}
