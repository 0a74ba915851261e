import type { ReactElement } from 'react';
import { PlainTextInput } from '@/components/ui/TextField';
import { MAX_OVERLAY_TEXT_LENGTH } from '@/domain/limits';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

interface OverlayTextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  autoFocus?: boolean;
  autoCapitalize?: 'characters';
}

/** The field for text that is drawn into a picture. It is low, so the picture stays visible above the keyboard. */
export function OverlayTextInput({ label, ...props }: OverlayTextInputProps): ReactElement {
  return (
    <PlainTextInput
      {...props}
      aria-label={label}
      placeholder={label}
      maxLength={MAX_OVERLAY_TEXT_LENGTH}
      returnKeyType="done"
      style={useStyles().input}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
