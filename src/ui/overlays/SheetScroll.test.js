import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView } from 'react-native';

import { Input } from '../forms/Input';
import { SheetScroll } from './SheetScroll';

beforeEach(() => jest.clearAllMocks());

/** Focus an input of 50 points at `y`, then shorten the viewport to 300. */
function openKeyboard(y) {
  const ref = createRef();
  render(
    <SheetScroll>
      <Input ref={ref} aria-label="Note" />
    </SheetScroll>,
  );
  ref.current.isFocused = () => true;
  ref.current.measureLayout = (content, onMeasure) => onMeasure(0, y, 350, 50);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(screen.getByLabelText('Note'), 'focus');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance;
}

test('an input under the keyboard is scrolled into view', () => {
  expect(openKeyboard(400).scrollTo).toHaveBeenCalledWith({ y: 182, animated: false });
});

test('an input above the keyboard is not scrolled', () => {
  expect(openKeyboard(100).scrollTo).not.toHaveBeenCalled();
});
