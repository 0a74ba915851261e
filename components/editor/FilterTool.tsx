import { ClipOp, Skia } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PanelSection, SliderRow } from './ToolPanelParts';
import type { ToolProps } from './editorTypes';
import { DrawingView } from '@/components/drawing/DrawingView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  FILTER_NAMES,
  findOperation,
  type EditOperation,
  type FilterName,
} from '@/domain/editor/editOperations';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Drawing } from '@/lib/drawing/drawings';
import { createEditDrawing, type EditSource } from '@/lib/editor/createEditDrawing';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const THUMBNAIL_WIDTH = 62;
const THUMBNAIL_HEIGHT = 76;
const RING_PADDING = 4;
const CELL_WIDTH = THUMBNAIL_WIDTH + 2 * RING_PADDING;
const CELL_HEIGHT = THUMBNAIL_HEIGHT + 2 * RING_PADDING;

/** Null is the photo without a filter. */
const OPTIONS = [null, ...FILTER_NAMES];

function getFilterLabel(name: FilterName | null): string {
  return name ? name.charAt(0).toUpperCase() + name.slice(1) : 'Original';
}

/** All the thumbnails are one drawing, so they share one canvas and one texture of the photo. */
function createThumbnailsDrawing(source: EditSource, baseOperations: EditOperation[]): Drawing {
  const frame = {
    x: -THUMBNAIL_WIDTH / 2,
    y: -THUMBNAIL_HEIGHT / 2,
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
  };
  return {
    width: OPTIONS.length * CELL_WIDTH,
    height: CELL_HEIGHT,
    draw: (canvas) =>
      OPTIONS.forEach((name, index) => {
        const photo = createEditDrawing(
          source,
          name ? [...baseOperations, { type: 'filter', name, strength: 1 }] : baseOperations,
        );
        const scale = Math.max(THUMBNAIL_WIDTH / photo.width, THUMBNAIL_HEIGHT / photo.height);
        canvas.save();
        canvas.translate((index + 0.5) * CELL_WIDTH, CELL_HEIGHT / 2);
        canvas.clipRRect(Skia.RRectXY(frame, RADII.control, RADII.control), ClipOp.Intersect, true);
        canvas.scale(scale, scale);
        canvas.translate(-photo.width / 2, -photo.height / 2);
        photo.draw(canvas);
        canvas.restore();
      }),
  };
}

export function FilterPanel({ source, operations, ...controls }: ToolProps): ReactElement {
  const styles = useStyles();
  const filter = findOperation(operations, 'filter');
  const [adjustment, crop, rotation] = (['adjust', 'crop', 'rotate'] as const).map((type) =>
    findOperation(operations, type),
  );
  const thumbnails = useMemo(
    () =>
      createThumbnailsDrawing(
        source,
        [adjustment, crop, rotation].filter((operation) => operation !== undefined),
      ),
    [source, adjustment, crop, rotation],
  );

  return (
    <View>
      <View style={styles.strength}>
        {filter && (
          <PanelSection>
            <SliderRow
              label="Strength"
              value={filter.strength}
              valueText={String(Math.round(100 * filter.strength))}
              onChange={(strength) => controls.previewOperation({ ...filter, strength })}
              onChangeEnd={controls.commitPreview}
            />
          </PanelSection>
        )}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.options}>
        <View role="radiogroup" aria-label="Looks" style={styles.row}>
          <View style={StyleSheet.absoluteFill}>
            <DrawingView drawing={thumbnails} width={thumbnails.width} />
          </View>
          {OPTIONS.map((name) => {
            const isSelected = name === (filter?.name ?? null);
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={getFilterLabel(name)}
                aria-checked={isSelected}
                onPress={() =>
                  name
                    ? controls.applyOperation({ type: 'filter', name, strength: 1 })
                    : controls.removeOperations('filter')
                }
                style={styles.option}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]} />
                <Text
                  variant="caption"
                  color={isSelected ? 'accentText' : 'textSecondary'}
                  isCentered
                  maxFontSizeMultiplier={1.3}
                >
                  {getFilterLabel(name)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strength: { minHeight: SIZES.touchTarget + SPACING.sm },
  options: { paddingHorizontal: SPACING.md },
  row: { flexDirection: 'row' },
  option: { width: CELL_WIDTH, gap: SPACING.xs },
  ring: { height: CELL_HEIGHT, borderRadius: RADII.card, borderWidth: 2, borderColor: colors.transparent },
  selectedRing: { borderColor: colors.accent },
}));
