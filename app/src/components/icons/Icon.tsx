import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Tone, tones } from '../../theme';
import { glyphs, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme colour that is not a tone, such as a muscle group's. */
  color?: string;
  /** For closed shapes: heart, star, play, bookmark. */
  filled?: boolean;
  /** Only for an icon that says something the text beside it does not. */
  label?: string;
}

export const Icon = memo(function Glyph({
  name,
  size = 20,
  tone = 'soft',
  color = tones[tone],
  filled = false,
  label,
}: IconProps) {
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={glyphs[name]}
          fill={filled ? color : 'none'}
          stroke={color}
          strokeWidth={size < 18 ? 2.4 : 1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
