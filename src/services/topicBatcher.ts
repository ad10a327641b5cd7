import type { Topic } from '../models/remoteState';

export type TopicBatcher = {
  add: (topics: Topic[]) => void;
  cancel: () => void;
};

/**
 * Delivers a topic at once, and then at most once per interval, so that a
 * shift change causes a few refetches instead of one per punch.
 */
export function createTopicBatcher(
  deliver: (topic: Topic) => void,
  getIntervalMs: (topic: Topic) => number,
): TopicBatcher {
  const timers = new Map<Topic, ReturnType<typeof setTimeout>>();
  const delayedTopics = new Set<Topic>();

  function addTopic(topic: Topic): void {
    if (timers.has(topic)) {
      delayedTopics.add(topic);
      return;
    }
    deliver(topic);
    const timer = setTimeout(() => {
      timers.delete(topic);
      if (delayedTopics.delete(topic)) {
        addTopic(topic);
      }
    }, getIntervalMs(topic));
    timers.set(topic, timer);
  }

  return {
    add: topics => topics.forEach(addTopic),
    cancel: () => timers.forEach(timer => clearTimeout(timer)),
  };
}
