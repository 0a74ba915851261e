import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

interface MediaBadgeProps {
  icon?: IconName;
  label?: string;
  corner?: 'bottomLeft' | 'topRight';
}

/** A small label in a corner of a picture. */
export function MediaBadge({ icon, label, corner = 'bottomLeft' }: MediaBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[corner]]}>
      {icon && <Icon name={icon} size="sm" color="textOnMedia" />}
      {label !== undefined && (
        <Text
          variant="caption"
          weight="semibold"
          color="textOnMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
  bottomLeft: { left: SPACING.xs, bottom: SPACING.xs },
  topRight: { right: SPACING.sm, top: SPACING.sm },
}));
