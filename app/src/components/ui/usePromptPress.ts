import type { PressableProps } from 'react-native';

type PressProps = Pick<PressableProps, 'onPress' | 'onTouchStart' | 'onTouchMove' | 'onTouchEnd'>;

/** Props that press a control as the finger lifts, which a phone does anyway. */
export const usePromptPress = (onPress: () => void): PressProps => ({ onPress });
