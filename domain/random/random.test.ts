import * as fc from 'fast-check';
import { seededRandom, shuffle, shuffleLightly } from './random';

const places = (length) => Array.from({ length }, (_, place) => place);

it('shuffles into every order equally often', () => {
  const counts = {};
  for (let seed = 0; seed < 24_000; seed++) {
    const order = shuffle(places(4), seededRandom(seed)).join();
    counts[order] = (counts[order] ?? 0) + 1;
  }
  expect(Object.keys(counts)).toHaveLength(24);
  expect(Object.values(counts).filter((count) => Math.abs(count - 1000) > 120)).toEqual([]);
});

it('shuffles lightly by up to two places, and no more', () => {
  const moves = new Set();
  fc.assert(
    fc.property(fc.integer(), fc.nat(60), (seed, length) => {
      const shuffled = shuffleLightly(places(length), seededRandom(seed));
      shuffled.forEach((from, to) => moves.add(Math.abs(from - to)));
      expect([...shuffled].sort((a, b) => a - b)).toEqual(places(length));
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect([...moves].sort()).toEqual([0, 1, 2]);
});
