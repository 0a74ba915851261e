import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

const ICON_CIRCLE_SIZE = 104;
const COMPACT_ICON_CIRCLE_SIZE = 56;
/** In a shorter window, the full icon would push the action out of sight. */
const MIN_FULL_WINDOW_HEIGHT = 700;
const MAX_TEXT_WIDTH = 300;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Follows the message, at full width. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
        <Icon name={icon} size={isCompact ? 'lg' : 'xl'} color="accentText" />
      </View>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} isCentered style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.content}>{children}</View>}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    gap: SPACING.sm,
  },
  compactContainer: { paddingVertical: SPACING.lg },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  compactIconCircle: { width: COMPACT_ICON_CIRCLE_SIZE, height: COMPACT_ICON_CIRCLE_SIZE, marginBottom: 0 },
  text: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
  content: { alignSelf: 'stretch', marginTop: SPACING.lg },
  action: { minWidth: 190, marginTop: SPACING.lg },
}));
