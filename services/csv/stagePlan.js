import { createIdSequence, createImportStage } from '../../database/csv/importedRows';
import { buildImportedSession } from '../../domain/csv/newSessions';
import { getSetup } from '../../domain/setup';
import { IDLE_TIMER } from '../../domain/timer';
import { startProgress } from '../progress';

/** A rod that the log lacks takes the setup of its first bite. */
const buildRod = (bite) => ({
  ...getSetup(bite),
  ...IDLE_TIMER,
  number: bite.rodNumber,
  intervalMin: null,
});

/** Returns the batches of sessions, rods and bites that `plan`, from `planImport`, adds. */
export const stagePlan = async ({ plan, importId }, scheduler, onProgress) => {
  const progress = startProgress(onProgress);
  progress.setStepCount(plan.summary.biteCount);
  const now = Date.now();
  const createId = createIdSequence(importId);
  const stage = createImportStage();

  for (const { storedSession, bites: unsortedBites } of plan.groups) {
    const bites = [...unsortedBites].sort((first, second) => first.caughtAt - second.caughtAt);
    const sessionId = storedSession?.id ?? createId();
    const rodIds = { ...storedSession?.rodIds };
    if (storedSession === null) {
      stage.addSession({ ...buildImportedSession(bites, now), id: sessionId });
    }
    await scheduler.forEachItem(bites, (bite) => {
      if (rodIds[bite.rodNumber] === undefined) {
        rodIds[bite.rodNumber] = createId();
        stage.addRod({ ...buildRod(bite), id: rodIds[bite.rodNumber], sessionId });
      }
      const rodId = rodIds[bite.rodNumber];
      stage.addBite({ ...bite, id: createId(), sessionId, rodId, photoFileName: null });
      progress.completeStep();
    });
  }
  return stage.listBatches();
};
