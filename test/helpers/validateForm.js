import { validateValues } from '../../domain/forms/validateValues';

/** Returns the result of a form definition whose default values are changed by `edits`. */
export const getFormResult = (form, edits) =>
  form.buildResult(form.schema.validateSync({ ...form.defaultValues, ...edits }));

/** Returns the first error message of each invalid field, which is the one that the form shows. */
export const getFormErrors = (form, edits) => {
  const { errors } = validateValues(form.schema, { ...form.defaultValues, ...edits });
  return Object.fromEntries(Object.entries(errors).map(([name, { message }]) => [name, message]));
};
