import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isPermissionGranted, type CapturePermission } from '@/services/capture/capturePermissions';
import { showErrorToast } from '@/stores/toastStore';

type PermissionsState =
  { status: 'pending' | 'granted' } | { status: 'refused'; permission: CapturePermission };

async function readPermissions(
  permissions: CapturePermission[],
  shouldAsk: boolean,
): Promise<PermissionsState> {
  for (const permission of permissions) {
    if (!(await isPermissionGranted(permission, shouldAsk))) return { status: 'refused', permission };
  }
  return { status: 'granted' };
}

/** Asks on mount, and reads the answers again when the user returns from Settings. `permissions` is a constant. */
export function useCapturePermissions(permissions: CapturePermission[]): PermissionsState {
  const [state, setState] = useState<PermissionsState>({ status: 'pending' });
  useEffect(() => {
    readPermissions(permissions, true).then(setState, showErrorToast);
  }, [permissions]);

  const isRefused = state.status === 'refused';
  useEffect(() => {
    if (!isRefused) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermissions(permissions, false).then(setState, showErrorToast);
    });
    return () => subscription.remove();
  }, [permissions, isRefused]);
  return state;
}
