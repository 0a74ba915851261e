import type { ReactElement } from 'react';
import { RoundButton } from './RoundButton';
import type { CaptureModeProps } from './captureTypes';

const NEXT_TIMER_SEC = { 0: 3, 3: 10, 10: 0 } as const;

export function TimerButton({ settings: { timerSec }, onSettingsChange }: CaptureModeProps): ReactElement {
  return (
    <RoundButton
      icon="timer-outline"
      label={timerSec === 0 ? 'Timer, off' : `Timer, ${timerSec} seconds`}
      text={timerSec === 0 ? undefined : `${timerSec}s`}
      isActive={timerSec > 0}
      onPress={() => onSettingsChange({ timerSec: NEXT_TIMER_SEC[timerSec] })}
    />
  );
}

export function FlashButton({ settings: { isFlashOn }, onSettingsChange }: CaptureModeProps): ReactElement {
  return (
    <RoundButton
      icon={isFlashOn ? 'flash' : 'flash-off-outline'}
      label={isFlashOn ? 'Flash, on' : 'Flash, off'}
      isActive={isFlashOn}
      onPress={() => onSettingsChange({ isFlashOn: !isFlashOn })}
    />
  );
}

export function FlipButton({ settings: { facing }, onSettingsChange }: CaptureModeProps): ReactElement {
  return (
    <RoundButton
      icon="camera-reverse-outline"
      label={facing === 'back' ? 'Use the front camera' : 'Use the back camera'}
      onPress={() => onSettingsChange({ facing: facing === 'back' ? 'front' : 'back' })}
    />
  );
}
