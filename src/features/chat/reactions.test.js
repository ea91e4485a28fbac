import { countReactions } from './reactions';

test('countReactions omits the reactions of blocked members', () => {
  const reactions = { ana: 'love', bia: 'love', carla: 'like' };

  expect(countReactions(reactions, new Set(['bia', 'carla']))).toEqual([
    { reaction: 'love', count: 1 },
  ]);
});
