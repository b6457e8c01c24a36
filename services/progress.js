const TOTAL_PERCENT = 100;

/**
 * Calls `onProgress({ completedCount, totalCount })` with 0 of 100 at once, and again whenever the
 * completed steps reach a higher whole percentage.
 */
export const startProgress = (onProgress) => {
  let stepCount = 1;
  let completedStepCount = 0;
  let reportedPercent = null;

  const reportPercent = () => {
    const percent = Math.floor((completedStepCount * TOTAL_PERCENT) / stepCount);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress({ completedCount: percent, totalCount: TOTAL_PERCENT });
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
  };
};
