import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SIZES } from '@/lib/theme/metrics';

interface SegmentedTabsProps<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {(Object.keys(labels) as Value[]).map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === value}
          onPress={() => onChange(tab)}
          style={[styles.tab, tab === value && styles.selectedTab]}
        >
          <Text
            variant="callout"
            weight={tab === value ? 'semibold' : 'medium'}
            color={tab === value ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
          >
            {labels[tab]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    // Tabs share the spare width, so a long label has as much space around it as a short one.
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
}));
