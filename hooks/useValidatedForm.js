import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { validateValues } from '../domain/forms/validateValues';
import { playErrorHaptic, playSuccessHaptic } from '../feedback/playHaptics';
import { runCommand } from '../feedback/runCommand';
import { useDisplayFormats } from './useDisplayFormats';

/**
 * Connects a form definition from `domain/` to react-hook-form. `createDefinition(formats)` runs once,
 * when the form opens. Returns members of `useForm`, `isDirty`, the `definition` and:
 * - `validateForm(handleResult, schema)`: validates the fields, then calls `handleResult`.
 * - `submitForm(saveResult, schema)`: validates the fields, then runs `saveResult` as a command.
 * - `changeValues(values)`: sets fields as if the user had edited them.
 */
export const useValidatedForm = (createDefinition) => {
  const formats = useDisplayFormats();
  const [definition] = useState(() => createDefinition(formats));
  // Nothing is validated until a submission has chosen the schema.
  const submittedSchemaRef = useRef(null);
  const isLockedRef = useRef(false);
  const {
    control,
    formState,
    getValues,
    getFieldState,
    setFocus,
    setValue,
    trigger,
    handleSubmit,
  } = useForm({
    defaultValues: definition.defaultValues,
    resolver: (values) => validateValues(submittedSchemaRef.current ?? definition.schema, values),
  });
  const { isDirty } = formState;

  const validateForm = (handleResult, schema) => {
    submittedSchemaRef.current = schema ?? definition.schema;
    return handleSubmit(
      (values) => handleResult(definition.buildResult(values)),
      playErrorHaptic,
    )();
  };

  const submitForm = (saveResult, schema) =>
    validateForm(async (result) => {
      if (isLockedRef.current) {
        return;
      }
      // The lock outlasts a successful save, so a second tap while the form closes does nothing.
      isLockedRef.current = true;
      // The error toast of an earlier attempt would outlast a successful one.
      Toast.hide();
      if (await runCommand(() => saveResult(result))) {
        playSuccessHaptic();
      } else {
        isLockedRef.current = false;
      }
    }, schema);

  const changeValues = (values) => {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true });
    }
    if (submittedSchemaRef.current !== null) {
      trigger();
    }
  };

  return {
    control,
    isDirty,
    getValues,
    getFieldState,
    setFocus,
    setValue,
    definition,
    validateForm,
    submitForm,
    changeValues,
  };
};
