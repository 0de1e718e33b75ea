import { renderHook } from '@testing-library/react-native';
import { setWindowWidth } from '../../dev/testing/renderWithUi';
import { useRouteOptions } from './screenOptions';

const EDITOR = { route: { key: 'editor-1' } };

test('a dialog route is pushed on a phone', () => {
  setWindowWidth(390);
  const { result } = renderHook(useRouteOptions);
  expect(result.current.dialog(EDITOR).presentation).toBeUndefined();
});

test('an open dialog route keeps its presentation when the window narrows', () => {
  setWindowWidth(1440);
  const { result } = renderHook(useRouteOptions);
  result.current.dialog(EDITOR);

  setWindowWidth(390);

  expect(result.current.dialog(EDITOR).presentation).toBe('transparentModal');
});
