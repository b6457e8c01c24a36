import { t } from '@lingui/core/macro';
import { object, string } from 'yup';
import { Question } from '../csv/questions';
import { createLineSchema } from './fieldSchemas';

const createAnswerSchema = (name) =>
  name === Question.LOCATION
    ? createLineSchema().required(t`Location required`)
    : string().required(t`Choose an answer`);

/** Returns the schema that requires an answer to each of `questions`, from `listQuestions`. */
export const createAnswersSchema = (questions) =>
  object(Object.fromEntries(questions.map(({ name }) => [name, createAnswerSchema(name)])));

/**
 * Returns the definition of the form that answers the questions of an import. They change with the
 * columns, so each submission passes its own `createAnswersSchema`.
 */
export const createImportForm = (answers) => ({
  defaultValues: answers,
  schema: object(),
  buildResult: (values) => values,
});
