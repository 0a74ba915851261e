import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { EDITOR_TOOLS, type EditorTool } from './editorTools';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/lib/theme/metrics';

/** In a narrower window the tools are spaced so that the edge cuts one, which shows that the bar scrolls. */
const MIN_UNSPACED_WIDTH = 340;

export function ToolBar({
  tool,
  onChange,
}: {
  tool: EditorTool;
  onChange: (tool: EditorTool) => void;
}): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_UNSPACED_WIDTH;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.tools, isNarrow && styles.spacedTools]}
    >
      {EDITOR_TOOLS.map((option) => {
        const color = option === tool ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={option === tool}
            onPress={() => onChange(option)}
            style={styles.tool}
          >
            <Icon name={option.icon} size="lg" color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.md },
  tools: { flexGrow: 1, justifyContent: 'space-evenly', paddingHorizontal: SPACING.xs },
  spacedTools: { gap: SPACING.xs },
  tool: {
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    minHeight: SIZES.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
