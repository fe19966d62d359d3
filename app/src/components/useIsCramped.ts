import { useWindowDimensions } from 'react-native';

/** Whether the screen, measured in its reader's text size, is narrower than `needed`. */
export function useIsCramped(needed = 290): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < needed;
}
