import { countReactions } from './reactions';

test('countReactions counts each chosen reaction, in the order of the picker', () => {
  const reactions = { ana: 'like', bia: 'love', carla: 'like', dora: null };

  expect(countReactions(reactions)).toEqual([
    { reaction: 'love', count: 1 },
    { reaction: 'like', count: 2 },
  ]);
});
