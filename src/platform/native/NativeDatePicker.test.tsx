import {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { UiProvider } from '../../components/ui';
import type { DatePickerProps } from '../DatePicker';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const CHANGE_EVENT = {} as DateTimePickerChangeEvent;
const PICKED_DAY = new Date(2027, 2, 14);
const PICKED_TIME = new Date(2027, 2, 14, 9, 30);

function renderPicker(mode: DatePickerProps['mode']) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <UiProvider appearance="light">
      <NativeDatePicker
        mode={mode}
        title="Renewal"
        initialValue={new Date(2027, 0, 1)}
        {...handlers}
      />
    </UiProvider>,
  );
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test('confirms the picked day on Done', () => {
    const { onConfirm } = renderPicker('date');

    const picker = screen.UNSAFE_getByProps({ display: 'inline' });
    fireEvent(picker, 'valueChange', CHANGE_EVENT, PICKED_DAY);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
  });

  test('cancels', () => {
    const { onCancel } = renderPicker('date');

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getOpenDialog = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('asks for the day and then the time', () => {
    const { onConfirm } = renderPicker('datetime');

    getOpenDialog().onValueChange?.(CHANGE_EVENT, PICKED_DAY);
    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DAY });
    getOpenDialog().onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test('cancels when the time dialog is dismissed', () => {
    const { onConfirm, onCancel } = renderPicker('datetime');

    getOpenDialog().onValueChange?.(CHANGE_EVENT, PICKED_DAY);
    getOpenDialog().onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('closes its dialog on unmount', () => {
    renderPicker('date');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
