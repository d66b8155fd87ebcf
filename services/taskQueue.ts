import noop from 'lodash/noop';

export interface TaskQueue {
  /** Runs `task` after every earlier task has settled, and returns its result. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<void> = Promise.resolve();

  return {
    enqueue(task) {
      const result = lastTask.then(task);
      lastTask = result.then(noop, noop);
      return result;
    },
    waitUntilIdle: () => lastTask,
  };
}
