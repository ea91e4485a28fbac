import { createPositionTracker } from './playback';

const DURATION = 600;

async function playThrough(initialSeconds, positions, save = jest.fn()) {
  const tracker = createPositionTracker(initialSeconds, save);
  for (const seconds of positions) {
    tracker.updatePosition({ seconds, duration: DURATION });
    await new Promise(setImmediate);
  }
  return { tracker, getSavedPositions: () => save.mock.calls.flat() };
}

test('saves once for every ten seconds played', async () => {
  const { getSavedPositions } = await playThrough(0, [4, 9.9, 10.2, 15, 20.7]);

  expect(getSavedPositions()).toEqual([10, 20]);
});

test('saves the start for a video that reached its end', async () => {
  const { getSavedPositions } = await playThrough(595, [599.5]);

  expect(getSavedPositions()).toEqual([0]);
});

test('flush saves nothing when the position is unchanged', async () => {
  const { tracker, getSavedPositions } = await playThrough(42, [42.5]);

  await tracker.flush();

  expect(getSavedPositions()).toEqual([]);
});

test('flush repeats a failed save', async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error('network'));
  const { tracker, getSavedPositions } = await playThrough(0, [30], save);

  await tracker.flush();

  expect(getSavedPositions()).toEqual([30, 30]);
});
