import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import type { MediaView } from '@/domain/media/mediaViews';
import { useRenderCompletion, useRenditionMutation } from '@/hooks/media/useRenditionMutations';
import { SPACING } from '@/lib/theme/metrics';

function UpdatingNotice({ mediaId, isWithheld }: { mediaId: string; isWithheld: boolean }): ReactElement {
  useRenderCompletion(mediaId);
  const message = isWithheld
    ? 'Adding the watermark. Only you can see this until it’s done.'
    : 'Preparing new copies…';
  return <Notice icon="hourglass-outline" message={message} />;
}

function FailureNotice({ mediaId, isWithheld }: { mediaId: string; isWithheld: boolean }): ReactElement {
  const { mutate } = useRenditionMutation();
  return (
    <Notice
      icon="alert-circle-outline"
      isError
      message={`New copies could not be prepared. ${isWithheld ? 'Only you can see this.' : 'Others see the earlier ones.'}`}
      action={{
        label: 'Retry',
        onPress: () =>
          mutate({
            sendRequest: (api) => api.retryRendering.mutate({ mediaId }),
            successMessage: 'Trying again',
          }),
      }}
    />
  );
}

/** Tells the owner that an item's copies do not show their latest change yet. */
export function RenderStateNotice({
  media: { id, ownerDetails },
}: {
  media: MediaView;
}): ReactElement | null {
  if (!ownerDetails || ownerDetails.renderState === 'current') return null;
  const StateNotice = ownerDetails.renderState === 'updating' ? UpdatingNotice : FailureNotice;
  return (
    <View style={styles.container}>
      <StateNotice key={id} mediaId={id} isWithheld={ownerDetails.isWithheld} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
