import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Slider, type SliderProps } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/lib/theme/metrics';

export function PanelSection({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

export function PanelRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function PanelHint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="footnote" color="textSecondary" isCentered>
      {children}
    </Text>
  );
}

/** Radio chips on one line that scrolls. */
export function ChipScroller({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export function SliderRow(props: SliderProps): ReactElement {
  return (
    <PanelRow>
      <Text
        aria-hidden
        variant="footnote"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.sliderLabel}
      >
        {props.label}
      </Text>
      <Slider {...props} />
      <Text aria-hidden variant="footnote" maxFontSizeMultiplier={1.3} style={styles.sliderValue}>
        {props.valueText}
      </Text>
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  sliderLabel: { minWidth: 68 },
  sliderValue: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
