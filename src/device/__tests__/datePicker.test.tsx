import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SheetHost } from '../../components/ui/SheetHost';
import { AndroidDatePicker } from '../datePicker/AndroidDatePicker';
import { IosDatePicker } from '../datePicker/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATER_DATE = new Date('2027-03-14T09:00:00Z');
const props = {
  mode: 'date',
  value: new Date('2027-03-13T09:00:00Z'),
  timezone: 'Europe/Brussels',
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('the Android dialog', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('uses the given timezone and a 24-hour clock', () => {
    render(<AndroidDatePicker {...props} />);
    expect(getDialogOptions()).toMatchObject({ timeZoneName: 'Europe/Brussels', is24Hour: true });
  });

  test('is not reopened by a render with new props', () => {
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} value={new Date()} onConfirm={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('confirms through the latest callback', () => {
    const onConfirm = jest.fn();
    render(<AndroidDatePicker {...props} />);
    screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);
    getDialogOptions().onValueChange({}, LATER_DATE);
    expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
  });

  test('reports a cancellation', () => {
    render(<AndroidDatePicker {...props} />);
    getDialogOptions().onDismiss();
    expect(props.onDismiss).toHaveBeenCalled();
  });

  test('closes on unmount without reporting a cancellation', () => {
    render(<AndroidDatePicker {...props} />).unmount();
    getDialogOptions().onDismiss();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});

describe('the iOS sheet', () => {
  const renderSheet = (overrides = {}) =>
    render(<IosDatePicker {...props} {...overrides} />, { wrapper: SheetHost });
  const selectValue = (value) =>
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, value);
  const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

  test('confirms the selection on Done', async () => {
    renderSheet();
    selectValue(LATER_DATE);
    await pressButton('Done');
    expect(props.onConfirm.mock.calls).toEqual([[LATER_DATE]]);
  });

  test('discards the selection on Close', async () => {
    renderSheet();
    selectValue(LATER_DATE);
    await pressButton('Close');
    expect(props.onDismiss).toHaveBeenCalled();
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('confirms the minimum date in place of an earlier value', async () => {
    renderSheet({ minimumDate: LATER_DATE });
    await pressButton('Done');
    expect(props.onConfirm).toHaveBeenCalledWith(LATER_DATE);
  });
});
