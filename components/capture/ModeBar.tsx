import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPTURE_MODES, type CaptureMode } from './captureModes';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/lib/theme/metrics';

export function ModeBar({
  mode,
  onChange,
}: {
  mode: CaptureMode;
  onChange: (mode: CaptureMode) => void;
}): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {CAPTURE_MODES.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-label={option.label}
          aria-selected={option === mode}
          onPress={() => onChange(option)}
          style={styles.mode}
        >
          <Text
            variant="callout"
            weight="semibold"
            color={option === mode ? 'accentText' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: SPACING.sm },
  mode: {
    flex: 1,
    maxWidth: 68,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
