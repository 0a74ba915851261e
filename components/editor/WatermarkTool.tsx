import type { ReactElement } from 'react';
import { PanelHint, PanelSection } from './ToolPanelParts';
import { WatermarkRow } from '@/components/compose/WatermarkRow';
import { OptionGroup } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { getWatermarkLayout, WATERMARK_OPACITY } from '@/domain/media/watermark';
import { useDraftWatermark } from '@/hooks/compose/useDraftWatermark';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Dimensions } from '@/lib/layout/dimensions';

export function WatermarkPanel(): ReactElement {
  return (
    <PanelSection>
      <OptionGroup>
        <WatermarkRow />
      </OptionGroup>
      <PanelHint>It goes on every copy in this post that others see. Your originals stay unmarked.</PanelHint>
    </PanelSection>
  );
}

/** Shows where the server will draw the watermark. It is not part of the export. */
export function WatermarkPreview({ width, height }: Dimensions): ReactElement | null {
  const styles = useStyles();
  const { isOn, text } = useDraftWatermark();
  if (!isOn) return null;
  const { fontSize, margin } = getWatermarkLayout(width, height);
  return (
    <Text
      aria-hidden
      weight="semibold"
      color="textOnMedia"
      allowFontScaling={false}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[
        styles.watermark,
        { left: margin, right: margin, bottom: margin, fontSize, lineHeight: 1.3 * fontSize },
      ]}
    >
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  watermark: {
    position: 'absolute',
    pointerEvents: 'none',
    textAlign: 'right',
    opacity: WATERMARK_OPACITY,
    textShadowColor: colors.mediaBackground,
    textShadowRadius: 2,
  },
}));
