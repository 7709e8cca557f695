import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDatePicker } from '@/services/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const nativePicker = isAndroid ? DateTimePickerAndroid.open : DateTimePicker;

function renderPicker() {
  const props = {
    label: 'Start date',
    value: '2019-03-31',
    accentColor: '#03629A',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  const view = render(<DeviceDatePicker {...props} />);
  return { props, view, nativeProps: nativePicker.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test('opens at local noon of the stored date', () => {
  expect(renderPicker().nativeProps.value).toEqual(new Date(2019, 2, 31, 12));
});

test('reports the local day of the chosen date', () => {
  const { props, nativeProps } = renderPicker();
  nativeProps.onValueChange({}, new Date(2020, 1, 29, 23, 59));

  expect(props.onChange).toHaveBeenCalledWith('2020-02-29');
});

test('closes after a choice on Android only', () => {
  const { props, nativeProps } = renderPicker();
  nativeProps.onValueChange({}, new Date(2020, 1, 29));

  expect(props.onClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

if (isAndroid) {
  test('closes without a change when the dialog is dismissed', () => {
    const { props, nativeProps } = renderPicker();
    nativeProps.onDismiss();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog when it renders again', () => {
    const { props, view } = renderPicker();
    view.rerender(<DeviceDatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when it unmounts', () => {
    renderPicker().view.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('shows a calendar in the colors of the theme', () => {
    expect(renderPicker().nativeProps).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: '#03629A',
    });
  });
}
