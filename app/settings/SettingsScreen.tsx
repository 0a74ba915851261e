import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { FollowApprovalRow } from '@/components/follows/FollowApprovalRow';
import { PostingSettings } from '@/components/settings/PostingSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ThemeRow } from '@/components/settings/ThemeRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsScreen({ navigation }: MemberScreenProps<'Settings'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <OfflineBanner detail="Changes need a connection" />
      <ScreenBody>
        <ProfileCard />
        <PostingSettings />
        <SettingsSection title="Privacy">
          <FollowApprovalRow />
          <OptionRow
            icon="shield-outline"
            label="Search and messages"
            onPress={() => navigation.navigate('ContactPrivacy')}
          />
          <OptionRow
            icon="ban-outline"
            label="Blocked accounts"
            onPress={() => navigation.navigate('BlockedAccounts')}
          />
        </SettingsSection>
        <SettingsSection title="App">
          <OptionRow
            icon="notifications-outline"
            label="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ThemeRow />
          <OptionRow
            icon="information-circle-outline"
            label="About and licences"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
        <SettingsSection title="Account">
          <OptionRow
            icon="key-outline"
            label="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <OptionRow
            icon="archive-outline"
            label="Export my data"
            onPress={() => navigation.navigate('Export')}
          />
          <SignOutRow />
          <OptionRow
            icon="trash-outline"
            label="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </SettingsSection>
      </ScreenBody>
    </Screen>
  );
}
