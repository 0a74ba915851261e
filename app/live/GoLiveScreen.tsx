import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { RoundButton } from '@/components/capture/RoundButton';
import { BroadcastSetup } from '@/components/live/BroadcastSetup';
import { LiveOverlay } from '@/components/live/LiveOverlay';
import { LiveStage } from '@/components/live/LiveStage';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useHostSession } from '@/hooks/live/useHostSession';
import { useServices } from '@/hooks/session/useServices';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import type { PublisherProps } from '@/services/interfaces/LiveService';

export function GoLiveScreen({ navigation }: MemberScreenProps<'GoLive'>): ReactElement {
  const { Publisher } = useServices().liveService;
  const session = useHostSession();
  const [facing, setFacing] = useState<PublisherProps['facing']>('front');
  const [isMuted, setIsMuted] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const endSheet = useDisclosure();
  usePreventRemove(session.phase === 'live', endSheet.onOpen);

  const endedBroadcastId = session.phase === 'ended' ? session.broadcastId : null;
  useEffect(() => {
    if (endedBroadcastId) navigation.replace('Broadcast', { broadcastId: endedBroadcastId });
  }, [endedBroadcastId, navigation]);

  const controls = (
    <>
      <RoundButton
        icon="camera-reverse-outline"
        label="Flip camera"
        onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
      />
      <RoundButton
        icon={isMuted ? 'mic-off' : 'mic-outline'}
        label={isMuted ? 'Unmute' : 'Mute'}
        isActive={isMuted}
        onPress={() => setIsMuted(!isMuted)}
      />
    </>
  );

  return (
    <LiveStage
      picture={
        !hasCameraFailed && (
          <Publisher
            {...session.streamProps}
            facing={facing}
            isMuted={isMuted}
            onCameraError={() => setHasCameraFailed(true)}
          />
        )
      }
    >
      {hasCameraFailed && (
        <Notice
          icon="camera-outline"
          isError
          message="The camera didn’t start. Another app may be using it."
          action={{ label: 'Retry', onPress: () => setHasCameraFailed(false) }}
        />
      )}
      {session.phase === 'setup' && <BroadcastSetup {...session} controls={controls} />}
      {session.phase === 'live' && (
        <>
          <LiveOverlay {...session} closeLabel="End broadcast" controls={controls} />
          <ConfirmSheet
            {...endSheet}
            title="End your broadcast?"
            message="It stops for everyone. You can then save it as a video."
            confirmLabel="End"
            onConfirm={session.endBroadcast}
          />
        </>
      )}
      {session.phase === 'ending' && (
        <EmptyState icon="radio-outline" title="Ending…" message="Your picture and sound have stopped." />
      )}
    </LiveStage>
  );
}
