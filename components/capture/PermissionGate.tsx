import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CaptureLayout } from './CaptureLayout';
import type { CaptureMode } from './captureModes';
import type { CaptureModeProps } from './captureTypes';
import { Icon } from '@/components/ui/Icon';
import { PermissionNotice } from '@/components/ui/Notice';
import { useCapturePermissions } from '@/hooks/capture/useCapturePermissions';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

const REFUSALS = {
  camera: {
    icon: 'camera-outline',
    message: 'The camera is off for Dayroll. You can still post from your library.',
  },
  microphone: {
    icon: 'mic-off-outline',
    message: 'The microphone is off for Dayroll, so it can’t record video or audio.',
  },
} as const;

/** Shows a mode once its permissions are granted. The other modes and the library stay within reach. */
export function PermissionGate({
  mode: { permissions, Content },
  ...modeProps
}: CaptureModeProps & { mode: CaptureMode }): ReactElement {
  const styles = useStyles();
  const state = useCapturePermissions(permissions);
  if (state.status === 'granted') return <Content {...modeProps} />;
  return (
    <CaptureLayout {...modeProps}>
      <View style={styles.panel}>
        {state.status === 'refused' && (
          <>
            <View style={styles.icon}>
              <Icon name={REFUSALS[state.permission].icon} size="xl" color="textSecondary" />
            </View>
            <PermissionNotice message={REFUSALS[state.permission].message} />
          </>
        )}
      </View>
    </CaptureLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  icon: { alignSelf: 'center' },
}));
