import { useWindowDimensions } from 'react-native';

/** The window width at the default text size. Larger text needs proportionally more. */
const AVATAR_MIN_WIDTH = 240;

/** False when an avatar would leave a row too narrow for a long word. */
export function useHasRoomForAvatar(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= AVATAR_MIN_WIDTH;
}
