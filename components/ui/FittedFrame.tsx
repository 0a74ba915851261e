import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside, type Dimensions } from '@/lib/layout/dimensions';

interface FittedFrameProps {
  /** Only the ratio counts. */
  shape: Dimensions;
  children: (size: Dimensions) => ReactNode;
}

/** Fills the free space, and centres in it the largest frame of a shape. */
export function FittedFrame({ shape, children }: FittedFrameProps): ReactElement {
  const [bounds, setBounds] = useState<Dimensions | null>(null);
  const size = bounds && fitInside(shape, bounds);
  return (
    <View
      testID="fitted-frame"
      style={styles.bounds}
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      {size && <View style={[styles.frame, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
});
