import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** Returns whether the window is as low as a phone on its side, where every bar costs a row. */
export function useIsLowWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
