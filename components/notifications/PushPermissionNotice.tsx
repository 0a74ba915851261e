import type { ReactElement } from 'react';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';

export function PushPermissionNotice(): ReactElement | null {
  const { status, requestPermission } = usePushPermission();
  if (status === 'on') return null;
  if (status === 'refused') return <PermissionNotice message="Notifications are off for Dayroll." />;
  return (
    <Notice
      icon="notifications-off-outline"
      message="This phone doesn’t get notifications yet."
      action={{ label: 'Turn on', onPress: requestPermission }}
    />
  );
}
