/** The steps of an import, in order. */
export const ImportStep = Object.freeze({
  IDLE: 'idle',
  READING: 'reading',
  COLUMNS: 'columns',
  PLANNING: 'planning',
  PREVIEW: 'preview',
  WRITING: 'writing',
  RESULT: 'result',
});
