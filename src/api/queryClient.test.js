import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { invalidateQueries, queryClient } from './queryClient';

afterEach(() => queryClient.clear());

test.each([[['supplies']], [['supplies', 'list']]])(
  'invalidating %j replaces a first load that is in flight',
  async (prefix) => {
    const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValueOnce('after');
    const observer = new QueryObserver(queryClient, { queryKey: ['supplies', 'list'], queryFn });
    const unsubscribe = observer.subscribe(() => {});

    invalidateQueries(prefix);

    await waitFor(() => expect(observer.getCurrentResult().data).toBe('after'));
    unsubscribe();
  },
);
