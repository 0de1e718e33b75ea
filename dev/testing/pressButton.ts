import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for a button named `name` and presses the last one, which is a dialog's when one is open. */
export function pressButton(name: string | RegExp): Promise<void> {
  return waitFor(() => {
    const buttons = screen.getAllByRole('button', { name });
    fireEvent.press(buttons[buttons.length - 1]);
  });
}
