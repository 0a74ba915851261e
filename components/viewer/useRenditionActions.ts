import type { SheetAction } from '@/components/ui/ActionSheet';
import type { MediaView } from '@/domain/media/mediaViews';
import { useWatermarkText } from '@/hooks/accounts/useWatermarkText';
import { useRenditionMutation } from '@/hooks/media/useRenditionMutations';

/** The owner's menu entries for the watermark, the photo details and the edits of a posted item. */
export function useRenditionActions({
  id: mediaId,
  kind,
  purpose,
  photoDetails,
  ownerDetails,
}: MediaView): SheetAction[] {
  const { mutate } = useRenditionMutation();
  const watermarkText = useWatermarkText();
  if (!ownerDetails || purpose !== 'post') return [];
  const { isWatermarked, isDetailsHidden, isEdited } = ownerDetails;

  const watermarkAction: SheetAction = {
    label: isWatermarked ? 'Remove watermark' : 'Add watermark',
    icon: 'water-outline',
    onPress: () =>
      mutate({
        sendRequest: (api) =>
          api.setWatermark.mutate({ mediaId, watermarkText: isWatermarked ? null : watermarkText }),
        successMessage: isWatermarked ? 'Removing the watermark' : 'Adding the watermark',
      }),
  };
  const detailsAction: SheetAction = {
    label: isDetailsHidden ? 'Show photo details' : 'Hide photo details',
    icon: 'aperture-outline',
    onPress: () =>
      mutate({
        sendRequest: (api) => api.setDetailsHidden.mutate({ mediaId, isDetailsHidden: !isDetailsHidden }),
        successMessage: isDetailsHidden ? 'Photo details are shown' : 'Only you see the photo details now',
      }),
  };
  const revertAction: SheetAction = {
    label: 'Revert to original',
    icon: 'arrow-undo-outline',
    confirmation: {
      title: 'Revert to the original?',
      message:
        'Your edits are lost. Whatever you hid or cropped out becomes visible to everyone who can see this.',
      confirmLabel: 'Revert',
    },
    onPress: () =>
      mutate({
        sendRequest: (api) => api.revertToOriginal.mutate({ mediaId }),
        successMessage: 'Reverting to the original',
      }),
  };
  return [
    ...(kind === 'audio' ? [] : [watermarkAction]),
    ...(photoDetails ? [detailsAction] : []),
    ...(isEdited ? [revertAction] : []),
  ];
}
