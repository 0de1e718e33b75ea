import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  renderWithUi,
  setWindowWidth,
} from '../../../dev/testing/renderWithUi';
import { ErrorBoundary, Screen, Text, TextField } from '.';

function DraftField() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
}

test('a draft survives the change from full window to dialog', () => {
  setWindowWidth(390);
  renderWithUi(
    <Screen title="Edit contact" dialogSize="medium">
      <DraftField />
    </Screen>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Priya');

  setWindowWidth(1440);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya');
});

test('ErrorBoundary renders its children again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function UnstableContent() {
    if (shouldThrow) {
      throw new Error('render failed');
    }
    return <Text>Contacts</Text>;
  }
  renderWithUi(
    <ErrorBoundary>
      <UnstableContent />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Contacts')).toBeOnTheScreen();
  consoleError.mockRestore();
});
