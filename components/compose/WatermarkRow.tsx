import type { ReactElement } from 'react';
import { ToggleRow } from '@/components/ui/OptionRow';
import { useDraftWatermark } from '@/hooks/compose/useDraftWatermark';

export function WatermarkRow(): ReactElement {
  const { isOn, text, setOn } = useDraftWatermark();
  return <ToggleRow icon="water-outline" label="Watermark" description={text} isOn={isOn} onChange={setOn} />;
}
