import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 320, height: 60 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={4} onLayout={onLayout} />);
  return { onLayout, sendLayoutEvent: screen.getByTestId('cell').props.onLayout };
}

test('reports the layout of a mounted cell', () => {
  const { onLayout, sendLayoutEvent } = renderCell();

  sendLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('drops a layout event that arrives after the cell is removed', () => {
  const { onLayout, sendLayoutEvent } = renderCell();
  screen.unmount();

  sendLayoutEvent(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
