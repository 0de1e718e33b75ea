import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import type { CustomValue, FieldType } from '../../domain/customField';
import { createLocale } from '../../domain/locale';
import type { DatePickerProps } from '../../platform/DatePicker';
import { CustomValueInput } from './CustomValueInput';

const PICKED_DATE = new Date(2027, 2, 14, 23, 30, 45);

function ConfirmingDatePicker({ onConfirm }: DatePickerProps) {
  return <Button title="Pick" onPress={() => onConfirm(PICKED_DATE)} />;
}

/** Renders a field named "Field" in German, and returns the listener of its changes. */
async function renderInput(type: FieldType, initialValue: CustomValue | null) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    return (
      <CustomValueInput
        field={{ name: 'Field', type, choices: ['A', 'B', 'C'] }}
        value={value}
        onChange={newValue => {
          setValue(newValue);
          onChange(newValue);
        }}
      />
    );
  }
  const services = await createTestServices({
    locale: createLocale('de-DE'),
    DatePicker: ConfirmingDatePicker,
  });
  await renderWithServices(services, <Form />);
  return onChange;
}

function getInput() {
  return screen.getByLabelText('Field');
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('a number', () => {
  test('shows in the form of the locale', async () => {
    await renderInput('number', 1250.5);
    expect(getInput()).toHaveDisplayValue('1250,5');
  });

  test('is read with the separators of the locale, and stays as typed', async () => {
    const onChange = await renderInput('number', null);
    fireEvent.changeText(getInput(), '1.250,50');
    expect(onChange).toHaveBeenLastCalledWith(1250.5);
    expect(getInput()).toHaveDisplayValue('1.250,50');
  });

  test('shows its error once the user has left the field', async () => {
    await renderInput('number', null);
    fireEvent(getInput(), 'focus');
    fireEvent.changeText(getInput(), '1.5');
    expect(screen.queryByText(/Enter a number/)).toBeNull();
    fireEvent(getInput(), 'blur');
    expect(screen.getByText(/like 1\.250,5/)).toBeOnTheScreen();
  });

  test('changes its sign', async () => {
    const onChange = await renderInput('number', 3);
    pressButton('Change sign');
    expect(onChange).toHaveBeenLastCalledWith(-3);
  });
});

test.each<FieldType>(['text', 'multiline', 'number'])(
  'an emptied %s field is null',
  async type => {
    const onChange = await renderInput(type, type === 'number' ? 1 : 'a');
    fireEvent.changeText(getInput(), '');
    expect(onChange).toHaveBeenLastCalledWith(null);
  },
);

test.each<[FieldType, string]>([
  ['date', '2027-03-14'],
  ['datetime', new Date(2027, 2, 14, 23, 30).toISOString()],
])('a picked %s is stored as %s', async (type, expected) => {
  const onChange = await renderInput(type, null);
  pressButton(/Add date/);
  pressButton('Pick');
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

test('No is a value', async () => {
  const onChange = await renderInput('bool', null);
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  expect(onChange).toHaveBeenLastCalledWith(false);
});

test.each<[FieldType, CustomValue]>([
  ['bool', false],
  ['date', '2027-03-14'],
])('a %s field can be cleared', async (type, value) => {
  const onChange = await renderInput(type, value);
  pressButton('Clear Field');
  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('multiple choices keep the order of the field', async () => {
  const onChange = await renderInput('multi', ['C']);
  pressButton(/Field/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'A' }));
  expect(onChange).toHaveBeenLastCalledWith(['A', 'C']);
});

test('a single choice can be cleared', async () => {
  const onChange = await renderInput('single', 'A');
  pressButton(/Field/);
  fireEvent.press(await screen.findByRole('button', { name: 'Clear' }));
  expect(onChange).toHaveBeenLastCalledWith(null);
});
