import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { palette } from '../../theme';

/** The app's mark: a tick that rises into an arrow, over a bar. */
export function BrandMark({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={palette.mint} />
        <Path
          d="M16 28l9 9 22-22M36 15h11v11M16 49h32"
          fill="none"
          stroke={palette.mintDeep}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
