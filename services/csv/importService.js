import { createStore } from 'zustand/vanilla';
import { assignField } from '../../domain/csv/fields';
import { InvalidCsvError } from '../../domain/csv/fileProblems';
import { ImportStep } from '../../domain/csv/importSteps';
import { EMPTY_ANSWERS } from '../../domain/csv/questions';
import { isStorageFullError, reportError } from '../../domain/errors';
import { createScheduler } from './createScheduler';
import { createImportTasks } from './importTasks';

const IDLE_STATE = {
  step: ImportStep.IDLE,
  isBusy: false,
  percent: 0,
  error: null,
  table: null,
  answers: EMPTY_ANSWERS,
  plan: null,
  importId: null,
};

/**
 * Runs one import at a time. Its state is in `importStore` and not in a screen, so the user can
 * leave for the timers and return. A step that fails sets `error` there instead of rejecting.
 */
export const createImportService = (dependencies) => {
  const tasks = createImportTasks(dependencies);
  const importStore = createStore(() => IDLE_STATE);
  const { getState, setState } = importStore;
  let abortController = null;

  /**
   * Enters `step`, and merges the result of `task(scheduler)` into the state. A failure or a
   * cancellation returns to the previous step. Resolves to the new state, or to null without
   * running `task` while another step runs.
   */
  const runStep = async (step, task) => {
    const { step: previousStep, isBusy } = getState();
    if (isBusy) {
      return null;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    setState({ step, isBusy: true, percent: 0, error: null });
    try {
      setState({ ...(await task(createScheduler(signal))), isBusy: false });
    } catch (error) {
      const isExpected =
        signal.aborted || error instanceof InvalidCsvError || isStorageFullError(error);
      if (!isExpected) {
        reportError(error);
      }
      setState({ step: previousStep, isBusy: false, error: signal.aborted ? null : error });
    }
    return getState();
  };

  return {
    importStore,

    /** Returns the argument for `openFile`, or null when the user cancels the picker. */
    pickFile: () => dependencies.backupFiles.pickFile(),

    openFile: (pickedFile) =>
      runStep(ImportStep.READING, async (scheduler) => ({
        ...IDLE_STATE,
        step: ImportStep.COLUMNS,
        table: await tasks.readTable(pickedFile, scheduler),
      })),

    /** Makes the column with this `index` hold `field`, or leaves it out when that is null. */
    setColumnField: (index, field) =>
      runStep(ImportStep.COLUMNS, async (scheduler) => {
        const { table } = getState();
        const columns = assignField(table.columns, index, field);
        return { table: await tasks.addProfile({ ...table, columns }, scheduler) };
      }),

    setAnswers: (answers) => setState({ answers: { ...getState().answers, ...answers } }),

    /** Every question of `listQuestions` must have an answer. */
    openPreview: () =>
      runStep(ImportStep.PLANNING, async (scheduler) => ({
        step: ImportStep.PREVIEW,
        plan: await tasks.createPlan(getState(), scheduler),
      })),

    returnToColumns: () => setState({ step: ImportStep.COLUMNS, plan: null, error: null }),

    importBites: () =>
      runStep(ImportStep.WRITING, async (scheduler) => {
        const { plan, importId } = await tasks.writePlan(getState(), scheduler, (percent) =>
          setState({ percent }),
        );
        // The result can stay open for long, so it releases the rows.
        return { step: ImportStep.RESULT, table: null, plan: { ...plan, groups: [] }, importId };
      }),

    /** Stops the running step. An import that has begun to commit still completes. */
    cancelStep: () => abortController.abort(),

    /** Unlike a step, it rejects when it fails. A call while it runs does nothing. */
    async undoImport() {
      if (getState().isBusy) {
        return;
      }
      setState({ isBusy: true });
      try {
        await tasks.deleteImport(getState().importId);
        setState(IDLE_STATE);
      } finally {
        setState({ isBusy: false });
      }
    },

    /** Forgets the file or the result. No step may be running. */
    closeImport: () => setState(IDLE_STATE),
  };
};
