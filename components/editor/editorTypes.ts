import type { EditControls } from '@/hooks/editor/useEditHistory';
import type { EditSource } from '@/lib/editor/createEditDrawing';
import type { EditGeometry } from '@/lib/editor/editGeometry';
import type { Dimensions } from '@/lib/layout/dimensions';

/** What every tool of the editor works with. */
export interface ToolProps extends EditControls {
  source: EditSource;
  /** Of the picture as the current tool shows it. */
  geometry: EditGeometry;
  /** A layer's id, or the label of a crop preset. */
  selection: string | null;
  onSelect: (selection: string | null) => void;
}

/** For what a tool lays over the picture. */
export interface ToolOverlayProps extends ToolProps {
  stageSize: Dimensions;
}
