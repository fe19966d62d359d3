import { Canvas, DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia';
import { tint } from '../../theme';
import type { CanvasProps } from './types';

export function SkiaShapes({ shapes, width, height }: CanvasProps) {
  return (
    <Canvas style={{ width, height }}>
      {shapes.map(({ path, color, opacity, strokeWidth, dash, fade }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          opacity={opacity ?? 1}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth ?? 0}
          strokeCap="round"
          strokeJoin="round"
        >
          {dash && <DashPathEffect intervals={dash} />}
          {fade && (
            <LinearGradient
              start={{ x: 0, y: fade[0] }}
              end={{ x: 0, y: fade[1] }}
              colors={[color, tint(color, 0)]}
            />
          )}
        </Path>
      ))}
    </Canvas>
  );
}
