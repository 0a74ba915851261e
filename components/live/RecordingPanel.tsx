import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AudiencePicker } from '@/components/audience/AudiencePicker';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MAX_RECORDING_SEC } from '@/domain/limits';
import type { BroadcastView } from '@/domain/live/broadcasts';
import { PRIVACY_LEVELS } from '@/domain/visibility/audience';
import { useBroadcastMutation, useSaveRecordingMutation } from '@/hooks/live/useBroadcastMutations';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { formatRecordingLength } from '@/lib/formatting/durations';
import { joinDetails } from '@/lib/formatting/numbers';
import { getErrorMessage } from '@/services/api/apiErrors';

const OUTCOMES = {
  saving: {
    icon: 'cloud-upload-outline',
    title: 'Saving your broadcast…',
    message: 'You can leave. It will appear in your journal when it’s ready.',
  },
  saved: {
    icon: 'checkmark-circle-outline',
    title: 'Broadcast saved',
    message: 'It appears in your journal as soon as its copies are ready.',
  },
  empty: {
    icon: 'videocam-off-outline',
    title: 'Nothing was recorded',
    message: 'The broadcast ended before any picture arrived.',
  },
  discarded: {
    icon: 'trash-outline',
    title: 'Recording deleted',
    message: 'No one can watch this broadcast again.',
  },
} as const;

interface RecordingPanelProps {
  broadcast: BroadcastView;
  details: NonNullable<BroadcastView['hostDetails']>;
}

/** What the host sees of a broadcast that this screen is not sending. */
export function RecordingPanel({
  broadcast: { id, title, state, durationSec },
  details,
}: RecordingPanelProps): ReactElement {
  const navigation = useNavigation();
  const [audience, setAudience] = useState(details.audience);
  const discardSheet = useDisclosure();
  const endMutation = useBroadcastMutation('endBroadcast');
  const discardMutation = useBroadcastMutation('discardRecording');
  const saveMutation = useSaveRecordingMutation(id);

  if (state !== 'ended') {
    const message = endMutation.error
      ? getErrorMessage(endMutation.error)
      : 'It ends by itself a minute after its picture stops.';
    return (
      <EmptyState
        icon="radio-outline"
        title="This broadcast is still open"
        message={message}
        action={{
          label: 'End broadcast',
          isLoading: endMutation.isPending,
          onPress: () => endMutation.mutate(id),
        }}
      />
    );
  }
  if (details.recordingState !== 'unsaved')
    return (
      <EmptyState
        {...OUTCOMES[details.recordingState]}
        action={{ label: 'Done', onPress: navigation.goBack }}
      />
    );

  const partNote =
    durationSec > MAX_RECORDING_SEC
      ? `It is saved in parts of up to ${MAX_RECORDING_SEC / 60} minutes. `
      : '';
  return (
    <>
      <ScreenBody>
        <EmptyState
          icon="radio-outline"
          title="Your broadcast has ended"
          message={joinDetails(title, formatRecordingLength(durationSec))}
        />
        <AudiencePicker
          title="Who can see the video"
          audience={audience}
          levels={PRIVACY_LEVELS}
          onChange={setAudience}
        />
        <Text
          variant="footnote"
          color="textSecondary"
        >{`${partNote}Unless you save it, the recording is deleted within 24 hours.`}</Text>
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        {saveMutation.isError && (
          <ErrorNotice error={saveMutation.error} onRetry={() => saveMutation.mutate(audience)} />
        )}
        {discardMutation.isError && (
          <ErrorNotice error={discardMutation.error} onRetry={() => discardMutation.mutate(id)} />
        )}
        <Button
          label="Save as a video post"
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate(audience)}
        />
        <Button
          label="Delete recording"
          variant="secondary"
          isLoading={discardMutation.isPending}
          onPress={discardSheet.onOpen}
        />
      </ScreenFooter>
      <ConfirmSheet
        {...discardSheet}
        title="Delete this recording?"
        message="You won’t be able to save this broadcast later."
        confirmLabel="Delete"
        onConfirm={() => discardMutation.mutate(id)}
      />
    </>
  );
}
