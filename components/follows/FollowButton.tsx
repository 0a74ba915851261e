import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useFollowMutation } from '@/hooks/follows/useFollowMutation';

export function FollowButton({
  profile,
  style,
}: {
  profile: ProfileView;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const followMutation = useFollowMutation();
  const { id: accountId, displayName, isFollowedByViewer } = profile;
  return (
    <Button
      label="Fan"
      accessibilityLabel={
        isFollowedByViewer ? `Stop being a fan of ${displayName}` : `Become a fan of ${displayName}`
      }
      icon={isFollowedByViewer ? 'checkmark' : undefined}
      variant={isFollowedByViewer ? 'secondary' : 'primary'}
      isCompact
      onPress={() => followMutation.mutate({ accountId, isFollowing: !isFollowedByViewer })}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 70 } });
