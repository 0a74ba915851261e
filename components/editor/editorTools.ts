import type { ComponentType } from 'react';
import { AdjustPanel } from './AdjustTool';
import { BoxOverlay, BoxPanel } from './BoxTool';
import { CropOverlay, CropPanel } from './CropTool';
import { FilterPanel } from './FilterTool';
import { MemePanel } from './MemeTool';
import { ResizePanel } from './ResizeTool';
import { TextOverlay } from './TextOverlay';
import { TextPanel } from './TextTool';
import { WatermarkPanel } from './WatermarkTool';
import type { ToolOverlayProps, ToolProps } from './editorTypes';
import type { IconName } from '@/components/ui/Icon';

export interface EditorTool {
  label: string;
  icon: IconName;
  Panel: ComponentType<ToolProps>;
  Overlay?: ComponentType<ToolOverlayProps>;
  /** Shows the whole photo, without what is placed relative to the crop. */
  isCropIgnored?: boolean;
}

export const EDITOR_TOOLS: [EditorTool, ...EditorTool[]] = [
  { label: 'Looks', icon: 'color-filter-outline', Panel: FilterPanel },
  { label: 'Adjust', icon: 'options-outline', Panel: AdjustPanel },
  { label: 'Text', icon: 'text-outline', Panel: TextPanel, Overlay: TextOverlay },
  { label: 'Meme', icon: 'happy-outline', Panel: MemePanel },
  { label: 'Hide', icon: 'eye-off-outline', Panel: BoxPanel, Overlay: BoxOverlay },
  { label: 'Crop', icon: 'crop-outline', Panel: CropPanel, Overlay: CropOverlay, isCropIgnored: true },
  { label: 'Resize', icon: 'resize-outline', Panel: ResizePanel },
  { label: 'Watermark', icon: 'water-outline', Panel: WatermarkPanel },
];
