import { renderHook } from '@testing-library/react-native';
import {
  createThemedStyles,
  DARK_THEME,
  getTintByIndex,
  getTintByKey,
  LIGHT_THEME,
  useTheme,
} from '.';
import { ThemeProvider } from '../context/ThemeProvider';

test('the dark appearance provides the dark theme', () => {
  const { result } = renderHook(useTheme, {
    wrapper: ({ children }) => (
      <ThemeProvider appearance="dark">{children}</ThemeProvider>
    ),
  });
  expect(result.current).toBe(DARK_THEME);
});

test('components share one style sheet per theme', () => {
  const useStyles = createThemedStyles(({ colors }) => ({
    label: { color: colors.text },
  }));
  expect(renderHook(useStyles).result.current).toBe(
    renderHook(useStyles).result.current,
  );
});

test('tint indexes wrap around the palette', () => {
  expect(getTintByIndex(LIGHT_THEME, LIGHT_THEME.tints.length + 2)).toBe(
    LIGHT_THEME.tints[2],
  );
});

test('tint keys spread over the whole palette', () => {
  const tints = Array.from({ length: 100 }, (_, index) =>
    getTintByKey(LIGHT_THEME, `contact-${index}`),
  );
  expect(new Set(tints).size).toBe(LIGHT_THEME.tints.length);
});
