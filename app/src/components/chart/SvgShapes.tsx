import { Fragment, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { CanvasProps } from './types';

export function SvgShapes({ shapes, width, height }: CanvasProps) {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width={width} height={height}>
      {shapes.map(({ path, color, opacity, strokeWidth, dash, fade }, index) => {
        const fadeId = `${id}-${index}`;
        const fill = fade ? `url(#${fadeId})` : color;
        return (
          <Fragment key={index}>
            {fade && (
              <Defs>
                <LinearGradient
                  id={fadeId}
                  gradientUnits="userSpaceOnUse"
                  x1={0}
                  x2={0}
                  y1={fade[0]}
                  y2={fade[1]}
                >
                  <Stop offset={0} stopColor={color} />
                  <Stop offset={1} stopColor={color} stopOpacity={0} />
                </LinearGradient>
              </Defs>
            )}
            <Path
              d={path}
              opacity={opacity}
              fill={strokeWidth ? 'none' : fill}
              stroke={strokeWidth ? color : 'none'}
              strokeWidth={strokeWidth}
              strokeDasharray={dash}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}
