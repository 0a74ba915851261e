import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignedImage } from '@/components/media/SignedImage';
import { Text } from '@/components/ui/Text';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII } from '@/lib/theme/metrics';

interface AvatarProps {
  account: AccountSummary;
  size: number;
  shape?: 'circle' | 'square';
}

export function Avatar({ account, size, shape = 'circle' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = Array.from(account.displayName);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: shape === 'circle' ? RADII.pill : RADII.card },
      ]}
    >
      {account.avatar ? (
        <SignedImage file={account.avatar} contentFit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          color="accentText"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSurface,
  },
}));
