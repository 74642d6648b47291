import type { AndroidNativeProps } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type * as ReactNative from 'react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../../datePicker';
import { NativeDatePicker } from '../NativeDatePicker';

const mockOpenDialog = jest.fn<void, [AndroidNativeProps]>();

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual<typeof ReactNative>('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="DateTimePicker" {...props} />,
    DateTimePickerAndroid: { open: (props: AndroidNativeProps) => mockOpenDialog(props) },
  };
});

const PROPS: DatePickerProps = {
  mode: 'time',
  value: new Date('2026-06-14T08:00:00Z'),
  maximumDate: new Date('2026-06-14T12:00:00Z'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderPicker(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<NativeDatePicker {...PROPS} />);
}

beforeEach(() => jest.clearAllMocks());

test('does not reopen the Android dialog on a rerender', () => {
  renderPicker('android');

  screen.rerender(<NativeDatePicker {...PROPS} value={new Date(PROPS.value)} />);

  expect(mockOpenDialog).toHaveBeenCalledTimes(1);
});

test('limits the time from the Android dialog to maximumDate', () => {
  renderPicker('android');

  mockOpenDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date('2026-06-14T15:00:00Z'));

  expect(PROPS.onConfirm).toHaveBeenCalledWith(new Date('2026-06-14T12:00:00Z'));
});

test('confirms the selected time on iOS when Done is pressed', () => {
  const selectedDate = new Date('2026-06-14T09:30:00Z');
  renderPicker('ios');
  fireEvent(screen.getByTestId('DateTimePicker'), 'valueChange', CHANGE_EVENT, selectedDate);

  fireEvent.press(screen.getByText('Done'));

  expect(PROPS.onConfirm).toHaveBeenCalledWith(selectedDate);
});
