import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Drawing } from '@/lib/drawing/drawings';

/** Shows a drawing scaled to `width` points. */
export function DrawingView({ drawing, width }: { drawing: Drawing; width: number }): ReactElement {
  const height = (width * drawing.height) / drawing.width;
  const picture = useMemo(
    () =>
      createPicture(
        (canvas) => {
          canvas.scale(width / drawing.width, width / drawing.width);
          drawing.draw(canvas);
        },
        { width, height },
      ),
    [drawing, width, height],
  );
  return (
    <View pointerEvents="none">
      <Canvas style={{ width, height }}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
