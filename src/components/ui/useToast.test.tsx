import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  renderHookWithUi,
  renderWithUi,
} from '../../../dev/testing/renderWithUi';
import { Button, Screen, useToast } from '.';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function SavingScreen() {
  const { showToast } = useToast();
  return (
    <Screen title="Edit contact">
      <Button label="Save" onPress={() => showToast('Saved')} />
    </Screen>
  );
}

test('the action runs and removes the toast', () => {
  const onPress = jest.fn();
  const { result } = renderHookWithUi(useToast);
  act(() => result.current.showToast('Deleted', { label: 'Undo', onPress }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast disappears after its duration', () => {
  const { result } = renderHookWithUi(useToast);
  act(() => result.current.showToast('Copied'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('Copied')).toBeNull();
});

test('showError words a technical error for the user', () => {
  const { result } = renderHookWithUi(useToast);
  act(() => result.current.showError(new Error('SQLITE_FULL')));
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('a toast outlives the screen that showed it', () => {
  renderWithUi(<SavingScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  screen.rerender(<Screen title="Work" />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
