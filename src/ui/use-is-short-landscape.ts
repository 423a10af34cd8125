import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 500;

/** True on a phone held sideways, where height is scarce. */
export function useIsShortLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_SHORT_HEIGHT;
}
