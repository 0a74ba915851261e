import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReportAction } from '@/components/reports/useReportAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { EventView } from '@/domain/events/eventViews';
import { getEventLink } from '@/domain/links/appLinks';
import { useCloseEventMutation } from '@/hooks/events/useEventMutations';
import { copyLink } from '@/hooks/links/copyLink';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function EventMenu({ event, isOnMedia }: { event: EventView; isOnMedia: boolean }): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const cancelMutation = useCloseEventMutation('cancelEvent');
  const deleteMutation = useCloseEventMutation('deleteEvent');
  const reportAction = useReportAction({ type: 'event', id: event.id }, event.host);

  const editAction: SheetAction = {
    label: 'Edit event',
    icon: 'pencil-outline',
    onPress: () => navigation.navigate('EventEditor', { event }),
  };
  const cancelAction: SheetAction = {
    label: 'Cancel event',
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => cancelMutation.mutate(event.id),
    confirmation: {
      title: 'Cancel this event?',
      message: 'Everyone who responded is told. You can’t undo this.',
      confirmLabel: 'Cancel event',
    },
  };
  const deleteAction: SheetAction = {
    label: 'Delete event',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteMutation.mutate(event.id, { onSuccess: () => navigation.goBack() }),
    confirmation: {
      title: 'Delete this event?',
      message: 'Its details, cover and responses are removed for good.',
      confirmLabel: 'Delete',
    },
  };
  // An upcoming event is cancelled first, so that its respondents hear of it.
  const hostActions = [editAction, event.status === 'upcoming' ? cancelAction : deleteAction];

  return (
    <>
      <IconButton
        icon="link-outline"
        label="Copy link"
        isOnMedia={isOnMedia}
        onPress={() => copyLink(getEventLink(event.id))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Event options"
        isOnMedia={isOnMedia}
        onPress={menu.onOpen}
      />
      <ActionSheet {...menu} actions={event.hostDetails ? hostActions : [reportAction]} />
    </>
  );
}
