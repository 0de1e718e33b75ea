import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button named `name` and presses the last one, which is a dialog's when one is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons[buttons.length - 1]);
}
