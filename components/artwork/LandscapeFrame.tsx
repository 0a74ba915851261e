import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import type { Landscape } from '@/lib/artwork/landscapes';

export function LandscapeFrame({ landscape }: { landscape: Landscape }): ReactElement {
  const id = useId().replace(/\W/g, '');
  const { sky, sun, layers } = landscape;
  const gradients = [sky, ...layers.map((layer) => layer.colors)];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 200" preserveAspectRatio="xMidYMid slice">
      <Defs>
        {gradients.map((colors, gradientIndex) => (
          <LinearGradient key={gradientIndex} id={`${id}-${gradientIndex}`} x1="0" y1="0" x2="0" y2="1">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      <Rect width="300" height="200" fill={`url(#${id}-0)`} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius * 1.7} fill={sun.color} opacity={0.15} />
      <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
      {layers.map(({ outline }, index) => (
        <Path key={index} d={`${outline} V200 H0 Z`} fill={`url(#${id}-${index + 1})`} />
      ))}
    </Svg>
  );
}
