import type { ReactElement } from 'react';
import { ChipScroller, PanelHint, PanelSection } from './ToolPanelParts';
import type { ToolProps } from './editorTypes';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { removeOperation } from '@/domain/editor/editOperations';
import { getEditGeometry } from '@/lib/editor/editGeometry';
import { formatNumber } from '@/lib/formatting/numbers';

const MAX_EDGES = [4096, 2048, 1600, 1080, 640, 320];

export function ResizePanel({
  source,
  operations,
  geometry,
  applyOperation,
  removeOperations,
}: ToolProps): ReactElement {
  const { width, height } = geometry.outputSize;
  const fullSize = getEditGeometry(source.size, removeOperation(operations, 'resize')).outputSize;
  return (
    <PanelSection>
      <Text
        variant="headline"
        isCentered
        aria-live="polite"
      >{`${formatNumber(width)} × ${formatNumber(height)} pixels`}</Text>
      <PanelHint>Choose the length of the longer side.</PanelHint>
      <ChipScroller label="Longer side">
        <Chip
          label="Full size"
          isSelected={geometry.scale === 1}
          onPress={() => removeOperations('resize')}
        />
        {MAX_EDGES.filter((maxEdge) => maxEdge < Math.max(fullSize.width, fullSize.height)).map((maxEdge) => (
          <Chip
            key={maxEdge}
            label={formatNumber(maxEdge)}
            isSelected={maxEdge === Math.max(width, height)}
            onPress={() => applyOperation({ type: 'resize', maxEdge })}
          />
        ))}
      </ChipScroller>
    </PanelSection>
  );
}
