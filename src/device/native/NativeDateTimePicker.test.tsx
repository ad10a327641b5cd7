import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { GradientViewContext } from '../../ui/Gradient';
import type { DateTimePickerProps } from '../dateTimePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../../ui/Sheet', () => ({ Sheet: require('react-native').View }));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <GradientViewContext value={View}>
      <NativeDateTimePicker
        mode="date"
        label="Day"
        value="2026-06-01"
        locale="en"
        confirmLabel="Done"
        onConfirm={onConfirm}
        onCancel={() => onCancel()}
        {...props}
      />
    </GradientViewContext>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['date', '2026-03-08'],
    ['time', '02:30'],
  ] as const)('returns an unchanged %s as it was given', (mode, value) => {
    render(createPicker({ mode, value }));
    const [dialog] = openDialog.mock.lastCall;

    dialog.onValueChange({}, dialog.value);

    expect(onConfirm).toHaveBeenCalledWith(value);
  });

  test('includes all of the minimum and maximum dates', () => {
    render(
      createPicker({ minimumDate: '2026-06-01', maximumDate: '2026-06-02' }),
    );

    expect(openDialog.mock.lastCall[0]).toMatchObject({
      minimumDate: new Date(2026, 5, 1),
      maximumDate: new Date(2026, 5, 2, 23, 59, 59, 999),
    });
  });

  test('does not reopen the dialog on a render', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('cancels when the dialog is dismissed', () => {
    render(createPicker());

    openDialog.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });
});

test('on iOS, confirms only the last selected date', () => {
  render(createPicker());
  const [{ onValueChange }] = (DateTimePicker as jest.Mock).mock.lastCall;

  act(() => onValueChange({}, new Date(2026, 5, 9)));
  act(() => onValueChange({}, new Date(2026, 5, 10)));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['2026-06-10']]);
});
