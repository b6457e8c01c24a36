import { t } from '@lingui/core/macro';
import { object } from 'yup';
import { formatName } from '../names';
import { createLineSchema } from './fieldSchemas';

/** Returns the definition of the form that renames an entry. Its result is the new name. */
export const createNameForm = ({ kind, name }) => ({
  defaultValues: { name },
  schema: object({
    name: createLineSchema()
      .required(t`Name required`)
      .test(
        'not-an-alias',
        t`This species is always shown as “${name}”. Choose another name.`,
        (text) => text === name || formatName(kind, text) !== name,
      ),
  }),
  buildResult: (values) => formatName(kind, values.name),
});
