import { render, screen } from '@testing-library/react-native';

import { ApiError } from '../../api/ApiError';
import { EditorNotices } from './EditorNotices';

const query = { data: {}, error: new ApiError({ code: 'not_found', message: 'It was deleted.' }) };

test('a failed refresh is reported', () => {
  render(<EditorNotices editor={{ errors: {} }} query={query} />);

  expect(screen.getByText('It was deleted.')).toBeOnTheScreen();
});

test('a failed refresh does not repeat the message of a failed save', () => {
  const errors = { root: { message: 'It was deleted.' } };

  render(<EditorNotices editor={{ errors }} query={query} />);

  expect(screen.queryByText('It was deleted.')).toBeNull();
});
