import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CaptureLayout } from '@/components/capture/CaptureLayout';
import type { CaptureModeProps } from '@/components/capture/captureTypes';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionGroup, OptionRow } from '@/components/ui/OptionRow';
import { MAX_BROADCAST_HOURS } from '@/domain/limits';
import { useUnsavedBroadcastsQuery } from '@/hooks/live/useBroadcastQueries';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

/** Capture's Live mode. The broadcast has its own screen, which needs the camera to itself. */
export function LiveMode(modeProps: CaptureModeProps): ReactElement {
  const navigation = useNavigation();
  const unsavedBroadcasts = useUnsavedBroadcastsQuery().data ?? [];
  return (
    <CaptureLayout {...modeProps}>
      <ScrollView contentContainerStyle={useStyles().panel}>
        <EmptyState
          icon="radio-outline"
          title="Share this moment live"
          message={`Broadcast for up to ${MAX_BROADCAST_HOURS} hours to your fans, your friends, a circle or a few people.`}
          action={{
            label: 'Set up a broadcast',
            onPress: () => navigation.dispatch(StackActions.replace('GoLive')),
          }}
        />
        <OptionGroup>
          {unsavedBroadcasts.map(({ id, title }) => (
            <OptionRow
              key={id}
              icon="film-outline"
              label={title}
              description="Not saved yet"
              onPress={() => navigation.navigate('Broadcast', { broadcastId: id })}
            />
          ))}
        </OptionGroup>
      </ScrollView>
    </CaptureLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexGrow: 1, padding: SPACING.lg, borderRadius: RADII.sheet, backgroundColor: colors.background },
}));
