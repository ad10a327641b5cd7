import { createTopicBatcher } from './topicBatcher';

const INTERVAL_MS = 1000;

let deliver;
let batcher;

beforeEach(() => {
  jest.useFakeTimers();
  deliver = jest.fn();
  batcher = createTopicBatcher(deliver, () => INTERVAL_MS);
});

test('delivers the first event of each topic at once', () => {
  batcher.add(['today']);
  batcher.add(['requests']);

  expect(deliver.mock.calls).toEqual([['today'], ['requests']]);
});

test('coalesces a burst into one further delivery', () => {
  for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
    batcher.add(['today']);
  }
  jest.advanceTimersByTime(10 * INTERVAL_MS);

  expect(deliver).toHaveBeenCalledTimes(2);
});

test('drops a delayed delivery when cancelled', () => {
  batcher.add(['today']);
  batcher.add(['today']);
  batcher.cancel();
  jest.advanceTimersByTime(INTERVAL_MS);

  expect(deliver).toHaveBeenCalledTimes(1);
});
