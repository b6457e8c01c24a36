/** Returns a queue whose asynchronous tasks run one at a time, in order. */
export const createTaskQueue = () => {
  let queueTail = Promise.resolve();
  let waitingTaskCount = 0;

  return {
    /** Runs `task` after all earlier tasks. */
    enqueue(task) {
      waitingTaskCount += 1;
      const result = queueTail.then(() => {
        waitingTaskCount -= 1;
        return task();
      });
      queueTail = result.catch(() => {
        // The caller receives the rejection through `result`; later tasks still run.
      });
      return result;
    },

    /** Returns whether a task waits for the running one, which may then yield to it. */
    hasWaitingTask: () => waitingTaskCount > 0,
  };
};
