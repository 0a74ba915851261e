import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { useSearchAction } from '@/components/search/useSearchAction';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useNotificationsQuery } from '@/hooks/notifications/useNotifications';

export function ActivityScreen({ navigation }: MemberScreenProps<'Activity'>): ReactElement {
  const notificationsQuery = useNotificationsQuery();
  const searchAction = useSearchAction();
  const notifications = notificationsQuery.items;
  return (
    <Screen>
      <ScreenHeader
        title="Activity"
        actions={
          <IconButton
            icon="options-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <OfflineBanner />
      <PagedList
        pagedQuery={notificationsQuery}
        rows={notifications}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item, index }) => (
          <>
            {item.isUnread !== notifications[index - 1]?.isUnread && (
              <SectionHeading title={item.isUnread ? 'New' : 'Earlier'} />
            )}
            <NotificationRow notification={item} />
          </>
        )}
        loadingView={<ListSkeleton />}
        emptyView={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new yet"
            message="New fans, likes, comments and shares appear here."
            action={searchAction}
          />
        }
      />
    </Screen>
  );
}
