import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { setTimeZone } from '../../tests/helpers/timeZone';
import { DialogDatePicker } from './DialogDatePicker';
import { InlineDatePicker } from './InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

function createProps() {
  return {
    value: '2026-03-15',
    colorScheme: 'dark',
    accentColor: '#60A5FA',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function getCalendarProps() {
  return DateTimePicker.mock.lastCall[0];
}

function getDialogProps() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  { Picker: InlineDatePicker, getNativeProps: getCalendarProps },
  { Picker: DialogDatePicker, getNativeProps: getDialogProps },
])('$Picker.name across time zones', ({ Picker, getNativeProps }) => {
  it.each([
    ['Asia/Tokyo', '2026-03-15T03:00:00.000Z'],
    ['Pacific/Honolulu', '2026-03-15T22:00:00.000Z'],
  ])('starts at local noon in %s', (timeZone, expectedTimestamp) => {
    setTimeZone(timeZone);

    render(<Picker {...createProps()} value="2026-03-15" />);

    expect(getNativeProps().value.toISOString()).toBe(expectedTimestamp);
  });

  it.each([
    ['Asia/Tokyo', '2026-12-31T15:30:00Z', '2027-01-01'],
    ['Pacific/Honolulu', '2027-01-01T09:30:00Z', '2026-12-31'],
  ])('selects the local day in %s', (timeZone, timestamp, expectedDate) => {
    setTimeZone(timeZone);
    const props = createProps();
    render(<Picker {...props} />);

    getNativeProps().onValueChange({}, new Date(timestamp));

    expect(props.onSelect).toHaveBeenCalledWith(expectedDate);
  });
});

describe('InlineDatePicker', () => {
  it('renders an inline calendar in the colors of the theme', () => {
    render(<InlineDatePicker {...createProps()} colorScheme="dark" accentColor="#60A5FA" />);

    expect(getCalendarProps()).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: '#60A5FA',
    });
  });
});

describe('DialogDatePicker', () => {
  it('opens once although its props change', () => {
    const { rerender } = render(<DialogDatePicker {...createProps()} />);

    rerender(<DialogDatePicker {...createProps()} value="2026-04-01" />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('calls the latest onSelect', () => {
    const latestProps = createProps();
    const { rerender } = render(<DialogDatePicker {...createProps()} />);
    rerender(<DialogDatePicker {...latestProps} />);

    getDialogProps().onValueChange({}, new Date('2026-03-20T12:00:00'));

    expect(latestProps.onSelect).toHaveBeenCalledWith('2026-03-20');
  });

  it.each(['onDismiss', 'onError'])('calls onDismiss after the native %s', (callbackName) => {
    const props = createProps();
    render(<DialogDatePicker {...props} />);

    getDialogProps()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    const { unmount } = render(<DialogDatePicker {...createProps()} />);

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
