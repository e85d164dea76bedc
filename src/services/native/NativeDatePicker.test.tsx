import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function createPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      value="2027-06-01"
      lang="ka"
      accessibilityLabel="Start date"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function getPickerProps() {
  return jest.mocked(DateTimePicker).mock.lastCall![0];
}

it('converts between calendar dates and local time', () => {
  const onSelect = jest.fn();
  render(createPicker(onSelect));

  getPickerProps().onValueChange!({} as never, new Date(2027, 5, 3, 23, 30));

  expect(getPickerProps().value).toEqual(new Date(2027, 5, 1));
  expect(onSelect).toHaveBeenCalledWith('2027-06-03');
});

it('keeps its callbacks across renders, so that Android does not reopen the dialog', () => {
  const { rerender } = render(createPicker());
  const { onValueChange, onDismiss } = getPickerProps();

  rerender(createPicker());

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
});
