import { getRetryDelayMs } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 1, 1000],
  [3, 1, 4000],
  [2000, 1, 30_000],
  [2000, 0, 15_000],
])('failureCount=%i with random=%d gives a delay of %i ms', (failureCount, random, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);

  expect(getRetryDelayMs(failureCount)).toBe(expectedDelayMs);
});
