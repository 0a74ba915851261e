import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FollowButton } from '@/components/follows/FollowButton';
import { Button } from '@/components/ui/Button';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useSession } from '@/hooks/session/useSession';
import { SPACING } from '@/lib/theme/metrics';

const OWNER_ACTIONS = [
  { label: 'Edit profile', routeName: 'EditProfile' },
  { label: 'Circles', routeName: 'Circles' },
  { label: 'View as…', routeName: 'ViewAs' },
] as const;

export function ProfileActions({ profile }: { profile: ProfileView }): ReactElement {
  const navigation = useNavigation();
  if (useSession().accountId !== profile.id) {
    return (
      <>
        <FollowButton profile={profile} style={styles.action} />
        <Button
          label="Message"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Conversation', { accountId: profile.id })}
          style={styles.action}
        />
      </>
    );
  }
  return (
    <>
      {OWNER_ACTIONS.map(({ label, routeName }) => (
        <Button
          key={routeName}
          label={label}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate(routeName)}
          style={styles.action}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: SPACING.xs } });
