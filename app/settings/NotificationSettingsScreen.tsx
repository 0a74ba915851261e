import type { ReactElement } from 'react';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { NOTIFICATION_ICONS } from '@/components/notifications/notificationIcons';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { OptionGroup, ToggleRow } from '@/components/ui/OptionRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { NOTIFICATION_CATEGORIES, type NotificationCategory } from '@/domain/notifications/notifications';
import { useOwnAccount } from '@/hooks/accounts/useOwnAccount';
import { useUpdateSettingsMutation } from '@/hooks/settings/useSettingsMutations';

export function NotificationSettingsScreen(): ReactElement {
  const { mutedNotifications } = useOwnAccount().settings;
  const settingsMutation = useUpdateSettingsMutation();

  function setCategory(category: NotificationCategory, isOn: boolean): void {
    const otherCategories = mutedNotifications.filter((other) => other !== category);
    settingsMutation.mutate({ mutedNotifications: isOn ? otherCategories : [...otherCategories, category] });
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <OfflineBanner detail="Changes need a connection" />
      <ScreenBody>
        <PushPermissionNotice />
        <OptionGroup>
          {(Object.keys(NOTIFICATION_CATEGORIES) as NotificationCategory[]).map((category) => (
            <ToggleRow
              key={category}
              icon={`${NOTIFICATION_ICONS[category]}-outline`}
              label={NOTIFICATION_CATEGORIES[category]}
              isOn={!mutedNotifications.includes(category)}
              onChange={(isOn) => setCategory(category, isOn)}
            />
          ))}
        </OptionGroup>
        <Text variant="footnote" color="textSecondary">
          A notification says who did what. It never shows a message or a caption. What you turn off here
          still appears in Activity.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
