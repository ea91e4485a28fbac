import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '../../testing/renderUi';
import { DatePickerSheet } from './DatePickerSheet';

const RANGE = { minimumDate: '2027-03-01', maximumDate: '2027-03-31' };

test.each([
  ['2026-12-24', '2027-03-01'],
  ['2027-03-10', '2027-03-10'],
  ['2027-05-01', '2027-03-31'],
])('Done on the unchanged value %s gives %s', async (value, expected) => {
  const onChange = jest.fn();
  renderUi(
    <DatePickerSheet visible value={value} {...RANGE} onChange={onChange} onClose={jest.fn()} />,
    { adapters: { datePicker: { Picker: () => null, isInline: true } } },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
