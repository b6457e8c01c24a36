import { object } from 'yup';
import { createTextSchema } from './fieldSchemas';

export const MAX_NOTES_LENGTH = 2000;

/** Returns the definition of the form that edits the notes of `session`. */
export const createNotesForm = (session) => ({
  defaultValues: { notes: session.notes },
  schema: object({ notes: createTextSchema(MAX_NOTES_LENGTH) }),
  buildResult: ({ notes }) => ({ notes }),
});
