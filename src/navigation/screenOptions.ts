import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useWidthClass } from '../hooks/useWidthClass';

export interface RouteOptions {
  /** For a route that always fills the window. */
  page: NativeStackNavigationOptions;
  /** For a route whose Screen has a `dialogSize`. */
  dialog: (props: { route: { key: string } }) => NativeStackNavigationOptions;
}

/** Returns the native-stack `options` for each kind of route. */
export function useRouteOptions(): RouteOptions {
  const isWide = useWidthClass() !== 'phone';
  const isMotionReduced = useReducedMotion();
  // react-native-screens cannot change the presentation of an open route.
  const isTransparentByRouteKey = useRef<Record<string, boolean>>({}).current;

  // `presentation` stays unset: iOS would put an explicit 'card' behind an open modal route.
  const page: NativeStackNavigationOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'fade' : 'default',
  };

  return {
    page,
    dialog: ({ route }) => {
      isTransparentByRouteKey[route.key] ??= isWide;
      return isTransparentByRouteKey[route.key]
        ? { ...page, presentation: 'transparentModal', animation: 'fade' }
        : page;
    },
  };
}
