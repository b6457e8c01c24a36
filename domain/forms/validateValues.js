import { ValidationError } from 'yup';

/**
 * Returns the cast `values`, or the first error of each invalid field, as a react-hook-form resolver
 * does. @hookform/resolvers would add a second copy of react-hook-form to the bundle.
 */
export const validateValues = (schema, values) => {
  try {
    return { values: schema.validateSync(values, { abortEarly: false }), errors: {} };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const errors = {};
    for (const { path, type, message } of error.inner) {
      errors[path] ??= { type, message };
    }
    return { values: {}, errors };
  }
};
