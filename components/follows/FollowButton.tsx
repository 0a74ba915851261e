import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { FollowStatus, ProfileView } from '@/domain/accounts/accountViews';
import { getFollowStatus, useFollowMutation } from '@/hooks/follows/useFollowMutation';

const ACTION_LABELS: Record<FollowStatus, string> = {
  none: 'Become a fan of',
  requested: 'Withdraw your request to',
  following: 'Stop being a fan of',
};

export function FollowButton({
  profile,
  style,
}: {
  profile: ProfileView;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const followMutation = useFollowMutation();
  const status = getFollowStatus(profile);
  return (
    <Button
      label={status === 'requested' ? 'Requested' : 'Fan'}
      accessibilityLabel={`${ACTION_LABELS[status]} ${profile.displayName}`}
      icon={status === 'following' ? 'checkmark' : undefined}
      variant={status === 'none' ? 'primary' : 'secondary'}
      isCompact
      onPress={() => followMutation.mutate({ profile, isFollowing: status === 'none' })}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 70 } });
