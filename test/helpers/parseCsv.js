import { parseBites } from '../../domain/csv/parseBites';
import { parseTable } from '../../domain/csv/parseTable';
import { profileRows } from '../../domain/csv/profileRows';
import { EMPTY_ANSWERS } from '../../domain/csv/questions';
import { createScheduler } from '../../services/csv/createScheduler';
import { NOW } from './factories';

const DEFAULT_RECORD = { Date: '2019-04-03', Lake: 'Cedar Pond', Weight: '9 kg' };

const scheduler = createScheduler(new AbortController().signal);

/** Returns the table, with its profile, of a file that holds `content`, text or bytes. */
export const parseCsv = async (content) => {
  const table = await parseTable(Buffer.from(content), scheduler);
  return { ...table, profile: await profileRows(table, scheduler) };
};

/** Returns a table with one valid row for each of `overrides`, which are cells keyed by header. */
export const buildTable = (overrides) => {
  const records = overrides.map((cells) => ({ ...DEFAULT_RECORD, ...cells }));
  const rows = [Object.keys(records[0]), ...records.map(Object.values)];
  return parseCsv(rows.map((cells) => cells.join('\t')).join('\n'));
};

/** Returns the `bites` and `rejections` of `table`. */
export const parseRows = (table, answers) =>
  parseBites({ table, answers: { ...EMPTY_ANSWERS, ...answers }, now: NOW }, scheduler);
