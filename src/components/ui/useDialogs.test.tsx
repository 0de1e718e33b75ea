import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderHookWithUi } from '../../../dev/testing/renderWithUi';
import { UserError } from '../../domain/errors';
import { useDialogs, type Dialogs, type PromptOptions } from '.';

/** Opens a dialog and returns a mock that receives its result. */
function openDialog(open: (dialogs: Dialogs) => Promise<unknown>) {
  const { result } = renderHookWithUi(useDialogs);
  const onResult = jest.fn();
  act(() => {
    open(result.current).then(onResult);
  });
  return onResult;
}

function openConfirm() {
  return openDialog(({ confirm }) =>
    confirm({ title: 'Delete Work?', confirmLabel: 'Delete' }),
  );
}

function openPrompt(options: Partial<PromptOptions> = {}) {
  return openDialog(({ promptText }) =>
    promptText({
      title: 'New list',
      label: 'Name',
      confirmLabel: 'Create',
      ...options,
    }),
  );
}

async function pressButton(name: string) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

test('confirm resolves to true and closes when confirmed', async () => {
  const onResult = openConfirm();
  await pressButton('Delete');
  expect(onResult).toHaveBeenCalledWith(true);
  expect(screen.queryByText('Delete Work?')).toBeNull();
});

test('confirm resolves to false on Android back', async () => {
  const onResult = openConfirm();
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
  );
  expect(onResult).toHaveBeenCalledWith(false);
});

test('promptText resolves to the typed text', async () => {
  const onResult = openPrompt();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  await pressButton('Create');
  expect(onResult).toHaveBeenCalledWith('Work');
});

test('promptText resolves to null when cancelled', async () => {
  const onResult = openPrompt();
  await pressButton('Cancel');
  expect(onResult).toHaveBeenCalledWith(null);
});

test('promptText shows a validation error and does not submit', async () => {
  const onSubmit = jest.fn();
  openPrompt({ validate: () => 'Enter a name.', onSubmit });
  await pressButton('Create');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('promptText keeps the text and shows the error when onSubmit rejects', async () => {
  openPrompt({
    onSubmit: () => Promise.reject(new UserError('Out of storage.')),
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  await pressButton('Create');
  expect(screen.getByRole('alert')).toHaveTextContent('Out of storage.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
});

test('promptText ignores a second submit while the first is pending', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  openPrompt({ onSubmit });
  await pressButton('Create');
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('promptText ignores a press on the scrim once text was typed', () => {
  openPrompt();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Work');
  fireEvent(screen.getByTestId('scrim'), 'responderRelease');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work');
});
