import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ToolBar } from './ToolBar';
import { WatermarkPreview } from './WatermarkTool';
import { EDITOR_TOOLS } from './editorTools';
import { DrawingView } from '@/components/drawing/DrawingView';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EditControls } from '@/hooks/editor/useEditHistory';
import { useIsKeyboardShown } from '@/hooks/ui/useIsKeyboardShown';
import { createEditDrawing, type EditSource } from '@/lib/editor/createEditDrawing';
import { getEditGeometry } from '@/lib/editor/editGeometry';
import { SIZES, SPACING } from '@/lib/theme/metrics';

/** Most panels fit this height, so the picture stays still from one tool to the next. */
const MIN_PANEL_HEIGHT = 156;

/** The picture, the current tool's panel and the tool bar. */
export function EditorWorkspace({
  source,
  controls,
}: {
  source: EditSource;
  controls: EditControls;
}): ReactElement {
  const [tool, setTool] = useState(EDITOR_TOOLS[0]);
  const [selection, setSelection] = useState<string | null>(null);
  const [isComparing, setIsComparing] = useState(false);
  // Above the keyboard, the picture needs all the room that is left.
  const isTyping = useIsKeyboardShown();
  const { operations } = controls;
  const { Panel, Overlay, isCropIgnored } = tool;

  const shownOperations = useMemo(
    () => (isCropIgnored ? operations.filter(({ type }) => type !== 'crop' && type !== 'meme') : operations),
    [operations, isCropIgnored],
  );
  const drawing = useMemo(
    () => createEditDrawing(source, isComparing ? [] : shownOperations),
    [source, shownOperations, isComparing],
  );
  const geometry = getEditGeometry(source.size, shownOperations);
  const toolProps = { ...controls, source, geometry, selection, onSelect: setSelection };
  const holdToCompare = { onPressIn: () => setIsComparing(true), onPressOut: () => setIsComparing(false) };

  return (
    <>
      <Pressable
        accessible={false}
        disabled={Overlay !== undefined}
        {...holdToCompare}
        style={[styles.stage, Overlay && styles.insetStage]}
      >
        <FittedFrame shape={drawing}>
          {(stageSize) => (
            <>
              <View
                testID="editor-picture"
                accessible
                role="img"
                aria-label={isComparing ? 'Original photo' : 'Edited photo'}
              >
                <DrawingView drawing={drawing} width={stageSize.width} />
              </View>
              {!isComparing && !isCropIgnored && <WatermarkPreview {...stageSize} />}
              {!isComparing && Overlay && <Overlay {...toolProps} stageSize={stageSize} />}
            </>
          )}
        </FittedFrame>
      </Pressable>
      {!isTyping && (
        <Touchable aria-label="Hold to see the original" {...holdToCompare} style={styles.compareButton}>
          <Text variant="caption" color="textSecondary">
            {isComparing ? 'Original' : 'Hold to see the original'}
          </Text>
        </Touchable>
      )}
      <View style={isTyping ? styles.typingPanel : styles.panel}>
        <Panel {...toolProps} />
      </View>
      {!isTyping && (
        <ToolBar
          tool={tool}
          onChange={(nextTool) => {
            controls.commitPreview();
            setSelection(null);
            setTool(nextTool);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  // Corner handles reach past the picture.
  insetStage: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  compareButton: {
    minHeight: SIZES.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  typingPanel: { paddingVertical: SPACING.sm },
  panel: { minHeight: MIN_PANEL_HEIGHT, justifyContent: 'center' },
});
