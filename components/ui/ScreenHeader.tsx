import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SIZES, SPACING } from '@/lib/theme/metrics';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a screen that slides up. */
  dismissal?: 'back' | 'close';
  actions?: ReactNode;
  isOnMedia?: boolean;
}

/** The header of a pushed screen, with a centred title. */
export function ScreenHeader({
  title,
  dismissal = 'back',
  actions,
  isOnMedia,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const sideStyle = [styles.side, actions === undefined && styles.narrowSide];
  return (
    <View style={[styles.bar, title !== undefined && styles.dividedBar, isOnMedia && styles.insetBar]}>
      <View style={sideStyle}>
        <IconButton
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          label={dismissal === 'back' ? 'Back' : 'Close'}
          isOnMedia={isOnMedia}
          onPress={navigation.goBack}
        />
      </View>
      {title !== undefined && (
        <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

/** The header of a tab, with its title at the start. */
export function TopBar({
  title,
  actions,
  hasDivider,
}: {
  title: ReactNode;
  actions?: ReactNode;
  hasDivider?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, hasDivider && styles.dividedBar]}>
      <View style={styles.topBarTitle}>{title}</View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { minHeight: SIZES.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  dividedBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  insetBar: { paddingHorizontal: SPACING.md },
  side: { flexGrow: 1, flexBasis: 2 * SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  narrowSide: { flexBasis: SIZES.touchTarget },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  topBarTitle: { flex: 1, paddingHorizontal: SPACING.md },
}));
