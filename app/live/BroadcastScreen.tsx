import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { StatusPill } from '@/components/capture/StatusPill';
import { BroadcastPlayer } from '@/components/live/BroadcastPlayer';
import { RecordingPanel } from '@/components/live/RecordingPanel';
import { EmptyState } from '@/components/ui/EmptyState';
import { MediaScreenFrame } from '@/components/ui/MediaScreenFrame';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBroadcastQuery } from '@/hooks/live/useBroadcastQueries';

export function BroadcastScreen({ navigation, route }: MemberScreenProps<'Broadcast'>): ReactElement {
  const broadcastQuery = useBroadcastQuery(route.params.broadcastId);
  const { data } = broadcastQuery;
  if (data?.state === 'live' && !data.hostDetails) return <BroadcastPlayer broadcast={data} />;
  return (
    <MediaScreenFrame>
      <ScreenHeader dismissal="close" />
      <QueryBoundary
        query={broadcastQuery}
        loadingView={
          <View style={styles.loading}>
            <StatusPill text="Connecting…" />
          </View>
        }
      >
        {(broadcast) =>
          broadcast.hostDetails ? (
            <RecordingPanel broadcast={broadcast} details={broadcast.hostDetails} />
          ) : (
            <EmptyState
              icon="radio-outline"
              title="This broadcast has ended"
              message={`If ${broadcast.host.displayName} saves it for you, it will be in their journal.`}
              action={{
                label: 'Open journal',
                onPress: () => navigation.replace('Profile', { handle: broadcast.host.handle }),
              }}
            />
          )
        }
      </QueryBoundary>
    </MediaScreenFrame>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
