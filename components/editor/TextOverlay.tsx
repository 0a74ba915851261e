import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import type { ToolOverlayProps } from './editorTypes';
import { findLayer, setOperation, type OperationOfType } from '@/domain/editor/editOperations';
import { useDragGesture } from '@/hooks/editor/useDragGesture';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { layOutTextLayer } from '@/lib/editor/createEditDrawing';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/lib/editor/createLayers';
import { getTurnAngleRad, toOutputPoint, toSourcePoint } from '@/lib/editor/editGeometry';
import { clampToRange } from '@/lib/editor/rects';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

type TextLayer = OperationOfType<'text'>;

function TextHandle({
  layer,
  stageGestures,
  ...tool
}: ToolOverlayProps & { layer: TextLayer; stageGestures: GestureType[] }): ReactElement {
  const { source, geometry, stageSize } = tool;
  const styles = useStyles();
  const center = toOutputPoint(geometry, layer.center);
  const drag = useDragGesture({
    testId: 'text-drag',
    value: center,
    stageSize,
    onTouch: () => tool.onSelect(layer.id),
    onDrag: (start, delta) => {
      const point = { x: clampToRange(start.x + delta.x, 0, 1), y: clampToRange(start.y + delta.y, 0, 1) };
      tool.previewOperation({ ...layer, center: toSourcePoint(geometry, point) });
    },
    onDragEnd: tool.commitPreview,
  }).simultaneousWithExternalGesture(...stageGestures);

  const block = layOutTextLayer(source, geometry, layer);
  const pointsPerPixel = stageSize.width / geometry.outputSize.width;
  const width = Math.max(block.width * pointsPerPixel + SPACING.lg, SIZES.touchTarget);
  const height = Math.max(block.height * pointsPerPixel, SIZES.touchTarget);
  const frame = {
    left: center.x * stageSize.width - width / 2,
    top: center.y * stageSize.height - height / 2,
    width,
    height,
    transform: [{ rotate: `${layer.rotationRad + getTurnAngleRad(geometry)}rad` }],
  };
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        aria-label={`Text: ${layer.text}`}
        onAccessibilityTap={() => tool.onSelect(layer.id)}
        style={[styles.handle, layer.id === tool.selection && styles.selectedHandle, frame]}
      />
    </GestureDetector>
  );
}

/** One finger drags a text. Two fingers, anywhere on the picture, scale and turn the selected one. */
export function TextOverlay(tool: ToolOverlayProps): ReactElement {
  const styles = useStyles();

  // Both gestures change the layer between two renders, so each builds on the other's latest value.
  function transformLayer(scaleChange: number, rotationChange: number): void {
    tool.previewChange((operations) => {
      const layer = findLayer(operations, 'text', tool.selection);
      if (!layer) return operations;
      const fontSize = clampToRange(layer.fontSize * scaleChange, MIN_TEXT_SIZE, MAX_TEXT_SIZE);
      return setOperation(operations, {
        ...layer,
        fontSize,
        rotationRad: layer.rotationRad + rotationChange,
      });
    });
  }

  const stageGestures = [
    Gesture.Pinch()
      .withTestId('text-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => transformLayer(scaleChange, 0))
      .onEnd(tool.commitPreview),
    Gesture.Rotation()
      .withTestId('text-rotation')
      .runOnJS(true)
      .onChange(({ rotationChange }) => transformLayer(1, rotationChange))
      .onEnd(tool.commitPreview),
  ];
  return (
    <GestureDetector gesture={Gesture.Simultaneous(...stageGestures)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.stage]}>
        {tool.operations.map(
          (layer) =>
            layer.type === 'text' && (
              <TextHandle key={layer.id} {...tool} layer={layer} stageGestures={stageGestures} />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: { overflow: 'hidden' },
  handle: { position: 'absolute' },
  selectedHandle: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textOnMedia,
    borderRadius: RADII.control,
  },
}));
