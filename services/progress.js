const TOTAL_PERCENT = 100;

/** Calls `onProgress(percent)` with 0 at once, and again whenever the whole percentage changes. */
export const startProgress = (onProgress) => {
  let stepCount = 1;
  let completedStepCount = 0;
  let reportedPercent = null;

  const reportPercent = () => {
    const percent = Math.floor((completedStepCount * TOTAL_PERCENT) / stepCount);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress(percent);
    }
  };
  reportPercent();

  return {
    setStepCount(newStepCount) {
      stepCount = newStepCount;
    },
    completeStep() {
      completedStepCount += 1;
      reportPercent();
    },
    setCompletedStepCount(newCompletedStepCount) {
      completedStepCount = newCompletedStepCount;
      reportPercent();
    },
  };
};
