import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ICON_SIZES, RADII } from '@/lib/theme/metrics';

/** The picture of a checkbox. The row or tile around it is the control. */
export function CheckMark({
  isChecked,
  isOnMedia,
}: {
  isChecked: boolean;
  isOnMedia?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isOnMedia && styles.markOnMedia, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="checkmark" size="sm" color="textOnAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: ICON_SIZES.lg,
    height: ICON_SIZES.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  markOnMedia: { borderColor: colors.textOnMedia, backgroundColor: colors.scrim },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
