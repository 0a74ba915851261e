import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/hooks/session/useServices';
import { runCountdown } from '@/stores/capture/runCountdown';
import { showErrorToast } from '@/stores/toastStore';
import { checkFreeSpace } from '@/stores/uploads/localMedia';

interface TaskContext {
  stopSignal: AbortSignal;
  /** Returns false if the task was stopped meanwhile. */
  countDown: (durationSec: number) => Promise<boolean>;
}

export interface CaptureTask {
  isRunning: boolean;
  remainingSec: number | null;
  /** Resolves to undefined if the task failed, which the user has been told. */
  runTask: <Result>(capture: (context: TaskContext) => Promise<Result>) => Promise<Result | undefined>;
  stopTask: () => void;
}

/** Runs one countdown, recording or series of shots at a time. A call, the background or Back stops it. */
export function useCaptureTask(): CaptureTask {
  const navigation = useNavigation();
  const { fileStore } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [remainingSec, setRemainingSec] = useState<number | null>(null);
  const stopTask = (): void => controllerRef.current?.abort();
  useEffect(() => stopTask, []);

  async function runTask<Result>(
    capture: (context: TaskContext) => Promise<Result>,
  ): Promise<Result | undefined> {
    if (controllerRef.current) return undefined;
    controllerRef.current = new AbortController();
    const stopSignal = controllerRef.current.signal;
    const appStateSubscription = AppState.addEventListener(
      'change',
      (state) => state !== 'active' && stopTask(),
    );
    // Unmounting the camera would discard its recording.
    const removeLeaveListener = navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      stopTask();
    });
    setIsRunning(true);
    void impactAsync(ImpactFeedbackStyle.Light);
    try {
      await checkFreeSpace(fileStore);
      return await capture({
        stopSignal,
        countDown: (durationSec) => runCountdown(durationSec, stopSignal, setRemainingSec),
      });
    } catch (error) {
      showErrorToast(error);
      return undefined;
    } finally {
      appStateSubscription.remove();
      removeLeaveListener();
      controllerRef.current = null;
      setIsRunning(false);
    }
  }

  return { isRunning, remainingSec, runTask, stopTask };
}
