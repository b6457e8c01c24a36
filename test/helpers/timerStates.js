import { parseTime } from './factories';

// Rod overrides for each timer state at NOW. The running and the paused rod have 10 minutes left.

export const RUNNING_ROD = {
  timerState: 'running',
  endsAt: parseTime('2026-10-10 06:10'),
  durationMs: 2_700_000,
};
export const DUE_ROD = { ...RUNNING_ROD, endsAt: parseTime('2026-10-10 05:57') };
export const PAUSED_ROD = { timerState: 'paused', remainingMs: 600_000, durationMs: 2_700_000 };
