import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const DATE = new Date(2027, 2, 10);

/** @returns {object[]} The native picker's props in the first and the second render. */
function renderTwice(latestOnChange) {
  const { Picker } = datePicker;
  const view = render(<Picker value={DATE} onChange={jest.fn()} onDismiss={jest.fn()} />);
  const [firstProps] = DateTimePicker.mock.lastCall;
  view.rerender(<Picker value={DATE} onChange={latestOnChange} onDismiss={jest.fn()} />);
  return [firstProps, DateTimePicker.mock.lastCall[0]];
}

test.each(['onValueChange', 'onDismiss'])('%s keeps its identity across renders', (name) => {
  const [firstProps, secondProps] = renderTwice(jest.fn());

  expect(secondProps[name]).toBe(firstProps[name]);
});

test('a chosen date goes to the latest onChange', () => {
  const onChange = jest.fn();
  const [firstProps] = renderTwice(onChange);

  firstProps.onValueChange({}, DATE);

  expect(onChange).toHaveBeenCalledWith(DATE);
});
