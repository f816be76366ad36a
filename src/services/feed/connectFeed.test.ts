import { calculateRetryDelay } from './connectFeed';

afterEach(() => jest.restoreAllMocks());

it.each([
  [0, 1000],
  [1, 2000],
  [3, 8000],
  [4, 15_000],
  [2000, 15_000],
])('after %i failures waits at most %i ms', (failureCount, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(calculateRetryDelay(failureCount)).toBe(expectedMs);
});

it('waits at least half of the maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(calculateRetryDelay(1)).toBe(1000);
});
