import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Returns a `useStyles` hook that calls `buildStyles` once per theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const getStyles = memoize((theme: Theme) =>
    StyleSheet.create(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
