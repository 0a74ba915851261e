import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '@/hooks/ui/useTheme';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES, TYPOGRAPHY, type TextVariant, type TextWeight } from '@/lib/theme/typography';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  // A paragraph follows the direction of its script. A one-line label stays beside its icon or avatar.
  const defaultAlignment = props.numberOfLines === 1 ? 'left' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : defaultAlignment },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
