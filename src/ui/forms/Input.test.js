import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Modal } from 'react-native';

import { testOnAndroid, testOnIos } from '../../testing/platforms';
import { renderUi } from '../../testing/renderUi';
import { Sheet } from '../overlays/Sheet';
import { Input } from './Input';
import { NumberCell } from './NumberCell';

beforeEach(() => jest.useFakeTimers());

function renderNumberCell() {
  const ref = createRef();
  renderUi(<NumberCell ref={ref} label="Quantity" value="1.5" />);
  ref.current.setSelection = jest.fn();
  return ref.current;
}

async function renderAutoFocusedInput() {
  const ref = createRef();
  renderUi(
    <Sheet visible>
      <Input ref={ref} aria-label="Name" autoFocus />
    </Sheet>,
  );
  await screen.findByLabelText('Name');
  return ref.current;
}

testOnAndroid('a number cell does not use the native selection on layout', () => {
  renderNumberCell();

  expect(screen.getByLabelText('Quantity').props.selectTextOnFocus).toBe(false);
});

testOnAndroid('a number cell selects its text when it gains focus', () => {
  const input = renderNumberCell();

  fireEvent(screen.getByLabelText('Quantity'), 'focus');

  expect(input.setSelection).toHaveBeenCalledWith(0, 3);
});

testOnIos('a number cell uses the native selection on focus', () => {
  renderNumberCell();

  expect(screen.getByLabelText('Quantity').props.selectTextOnFocus).toBe(true);
});

testOnAndroid('autoFocus in a sheet does not focus on mount', async () => {
  await renderAutoFocusedInput();

  expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);
});

testOnAndroid('autoFocus in a sheet focuses after the sheet is shown', async () => {
  const input = await renderAutoFocusedInput();

  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], 'show');
  act(() => jest.advanceTimersByTime(1000));

  expect(input.focus).toHaveBeenCalledTimes(1);
});
