import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

/** Shows whose settings these are, and opens Edit profile. */
export function ProfileCard(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { profile } = useOwnAccount();
  return (
    <Touchable
      aria-label={`${profile.displayName}, edit profile`}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.card}
    >
      <Avatar account={profile} size={SIZES.control} />
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={1}>
          {profile.displayName}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1}>{`@${profile.handle}`}</Text>
      </View>
      <Icon name="chevron-forward" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
