/** Returns the result of a form definition whose default values are changed by `edits`. */
export const getFormResult = (form, edits) =>
  form.buildResult(form.schema.validateSync({ ...form.defaultValues, ...edits }));

/** Returns the first error message of each invalid field, which is the one that the form shows. */
export const getFormErrors = (form, edits) => {
  try {
    form.schema.validateSync({ ...form.defaultValues, ...edits }, { abortEarly: false });
    return {};
  } catch (error) {
    const messagesByField = {};
    for (const { path, message } of error.inner) {
      messagesByField[path] ??= message;
    }
    return messagesByField;
  }
};
