import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { BOOTH_TEMPLATES, getStripLayout, type BoothTemplate } from '@/lib/booth/boothTemplates';
import { fitInside } from '@/lib/layout/dimensions';
import { SPACING } from '@/lib/theme/metrics';

const DIAGRAM_BOUNDS = { width: 56, height: 52 };

interface TemplatePickerProps {
  template: BoothTemplate;
  /** The selected diagram shows this many frames as taken. */
  shotCount: number;
  isDisabled: boolean;
  onChange: (template: BoothTemplate) => void;
}

export function TemplatePicker({
  template,
  shotCount,
  isDisabled,
  onChange,
}: TemplatePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Template" style={styles.row}>
      {BOOTH_TEMPLATES.map((option) => {
        const isSelected = option === template;
        const layout = getStripLayout(option, false);
        const size = fitInside(layout, DIAGRAM_BOUNDS);
        const scale = size.width / layout.width;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={`${option.label}, ${layout.frames.length} frames`}
            aria-checked={isSelected}
            disabled={isDisabled && !isSelected}
            onPress={() => !isSelected && onChange(option)}
            style={styles.option}
          >
            <View style={styles.diagram}>
              <View style={[styles.paper, isSelected && styles.selectedPaper, size]}>
                {layout.frames.map(({ x, y, width, height }, index) => (
                  <View
                    key={index}
                    style={[
                      styles.frame,
                      isSelected && index < shotCount && styles.takenFrame,
                      {
                        left: x * scale + 1,
                        top: y * scale + 1,
                        width: width * scale - 2,
                        height: height * scale - 2,
                      },
                    ]}
                  />
                ))}
              </View>
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'accentText' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  option: { alignItems: 'center', gap: SPACING.xs },
  diagram: { ...DIAGRAM_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  paper: { borderRadius: 2, backgroundColor: colors.textSecondary },
  selectedPaper: { backgroundColor: colors.accent },
  frame: { position: 'absolute', backgroundColor: colors.surface },
  takenFrame: { backgroundColor: colors.textOnMedia },
}));
