import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/accounts/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ACCOUNT_TYPE_LABELS } from '@/lib/accounts/accountLabels';
import { formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { RADII, SPACING } from '@/lib/theme/metrics';
import { showErrorToast } from '@/stores/toastStore';

const AVATAR_SIZE = 84;

export function ProfileHeader({
  profile,
  actions,
  onFollowersPress,
}: {
  profile: ProfileView;
  actions: ReactNode;
  /** Opens the list of fans, which only the owner has. */
  onFollowersPress?: () => void;
}): ReactElement {
  const styles = useStyles();
  const { displayName, accountType, followerCount, bio, website, isFollowedByViewer, isFollowingViewer } =
    profile;
  const relationshipLabel = isFollowingViewer && (isFollowedByViewer ? 'Friend' : 'Your fan');
  return (
    <View style={styles.header}>
      <View style={styles.avatarRing}>
        <Avatar account={profile} size={AVATAR_SIZE} />
      </View>
      <Text role="heading" variant="title" isCentered numberOfLines={2}>
        {displayName}
      </Text>
      <Text variant="footnote" color="textSecondary" isCentered onPress={onFollowersPress}>
        {`${joinDetails(ACCOUNT_TYPE_LABELS[accountType], profile.city?.name, relationshipLabel)} · `}
        <Text variant="footnote" weight="semibold">
          {formatNumber(followerCount)}
        </Text>
        {followerCount === 1 ? ' fan' : ' fans'}
      </Text>
      {bio !== '' && (
        <Text variant="callout" isCentered>
          {bio}
        </Text>
      )}
      {profile.keywords.length > 0 && (
        <Text variant="footnote" color="textSecondary" isCentered numberOfLines={2}>
          {profile.keywords.map((keyword) => `#${keyword}`).join(' ')}
        </Text>
      )}
      {website !== '' && (
        <Touchable
          role="link"
          hitSlop={SPACING.md}
          onPress={() => void openURL(website).catch(showErrorToast)}
          style={styles.website}
        >
          <Text variant="callout" weight="medium" color="accentText" numberOfLines={1}>
            {website.replace(/^https?:\/\//, '')}
          </Text>
        </Touchable>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  avatarRing: { padding: 3, borderWidth: 2, borderColor: colors.accent, borderRadius: RADII.pill },
  website: { maxWidth: '100%' },
  actions: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
}));
