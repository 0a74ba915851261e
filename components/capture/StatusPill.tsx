import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function StatusPill({ text, isRecording }: { text: string; isRecording?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {isRecording && <View style={styles.dot} />}
      <Text variant="callout" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.banner,
  },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.danger },
  text: { fontVariant: ['tabular-nums'] },
}));
