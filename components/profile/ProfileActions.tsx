import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FollowButton } from '@/components/follows/FollowButton';
import { Button } from '@/components/ui/Button';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useSession } from '@/hooks/session/useSession';

export function ProfileActions({ profile }: { profile: ProfileView }): ReactElement {
  const navigation = useNavigation();
  if (useSession().accountId !== profile.id) return <FollowButton profile={profile} style={styles.action} />;
  return (
    <Button
      label="Edit profile"
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
