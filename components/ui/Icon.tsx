import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '@/hooks/ui/useTheme';
import type { ColorName } from '@/lib/theme/colors';
import { ICON_SIZES } from '@/lib/theme/metrics';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={useColors()[color]} />;
}
