import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LiveOverlay } from './LiveOverlay';
import { LiveStage } from './LiveStage';
import { RoundButton } from '@/components/capture/RoundButton';
import { useReportAction } from '@/components/reports/useReportAction';
import type { BroadcastView } from '@/domain/live/broadcasts';
import { useStream } from '@/hooks/live/useStream';
import { useServices } from '@/hooks/session/useServices';

export function BroadcastPlayer({ broadcast }: { broadcast: BroadcastView }): ReactElement {
  const { Player } = useServices().liveService;
  const { status, streamProps } = useStream(useIsFocused() ? broadcast.id : null);
  const reportAction = useReportAction({ type: 'broadcast', id: broadcast.id }, broadcast.host);
  return (
    <LiveStage picture={<Player {...streamProps} />}>
      <LiveOverlay
        broadcast={broadcast}
        status={status}
        closeLabel="Leave"
        controls={<RoundButton {...reportAction} />}
      />
    </LiveStage>
  );
}
