import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderWithUi } from '../../../dev/testing/renderWithUi';
import {
  Button,
  Checkbox,
  ProgressBar,
  Row,
  SearchField,
  SegmentedControl,
  SelectRow,
  Switch,
} from '.';

const OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

test('a loading Button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithUi(<Button label="Save" isLoading onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a mixed Checkbox becomes checked', () => {
  const onChange = jest.fn();
  renderWithUi(
    <Checkbox label="Mark all" isChecked="mixed" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mark all' }));
  expect(onChange).toHaveBeenCalledWith(true);
});

test('Switch reports the opposite state', () => {
  const onChange = jest.fn();
  renderWithUi(<Switch label="Photos" isChecked onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a Row with a control has its role and state', () => {
  renderWithUi(
    <Row title="vCard" control="radio" isChecked onPress={jest.fn()} />,
  );
  expect(screen.getByRole('radio', { name: 'vCard' })).toBeChecked();
});

test('SegmentedControl reports the pressed option', () => {
  const onChange = jest.fn();
  renderWithUi(
    <SegmentedControl
      label="Theme"
      options={OPTIONS}
      value="light"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(onChange).toHaveBeenCalledWith('dark');
});

test('SelectRow reports the option chosen in its menu', () => {
  const onChange = jest.fn();
  renderWithUi(
    <SelectRow
      title="Theme"
      options={OPTIONS}
      value="light"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByText('Theme'));
  fireEvent.press(screen.getByRole('menuitem', { name: 'Dark' }));
  expect(onChange).toHaveBeenCalledWith('dark');
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  renderWithUi(<SearchField value="zanzibar" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test.each([
  [0.25, 25],
  [1.5, 100],
  [NaN, 0],
])('ProgressBar shows %d as %i percent', (progress, expected) => {
  renderWithUi(<ProgressBar label="Importing" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: expected,
  });
});
