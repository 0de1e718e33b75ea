import { useWindowDimensions } from 'react-native';
import { getWidthClass, type WidthClass } from '../domain/layout';

/** Returns the width class of the window, and updates on resize and rotation. */
export function useWidthClass(): WidthClass {
  const { width, height } = useWindowDimensions();
  return getWidthClass(width, height);
}
