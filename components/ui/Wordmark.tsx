import type { ReactElement } from 'react';
import { Text } from './Text';

export function Wordmark({ variant = 'display' }: { variant?: 'display' | 'hero' }): ReactElement {
  return (
    <Text role="heading" aria-label="Dayroll" variant={variant} maxFontSizeMultiplier={1.2}>
      Dayroll
      <Text variant={variant} color="accent" maxFontSizeMultiplier={1.2}>
        .
      </Text>
    </Text>
  );
}
