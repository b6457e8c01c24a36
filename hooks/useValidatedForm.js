import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import { playErrorHaptic, playSuccessHaptic } from '../feedback/playHaptics';
import { runCommand } from '../feedback/runCommand';
import { useDisplayFormats } from './useDisplayFormats';

/**
 * Connects a form definition from `domain/` to react-hook-form. `createDefinition(formats)` runs once,
 * when the form opens. Returns the result of `useForm` with the `definition` and:
 * - `submitForm(saveResult, schema)`: validates the fields, then runs `saveResult` as a command.
 * - `changeValues(values)`: sets fields as if the user had edited them.
 */
export const useValidatedForm = (createDefinition) => {
  const formats = useDisplayFormats();
  const [definition] = useState(() => createDefinition(formats));
  const schemaRef = useRef(definition.schema);
  const isLockedRef = useRef(false);
  const form = useForm({
    defaultValues: definition.defaultValues,
    resolver: (...parameters) => yupResolver(schemaRef.current)(...parameters),
  });
  // react-hook-form updates only the form state that is read during render.
  const { isSubmitted } = form.formState;

  const submitForm = (saveResult, schema = definition.schema) => {
    schemaRef.current = schema;
    return form.handleSubmit(async (values) => {
      if (isLockedRef.current) {
        return;
      }
      // The lock outlasts a successful save, so a second tap while the form closes does nothing.
      isLockedRef.current = true;
      // The error toast of an earlier attempt would outlast a successful one.
      Toast.hide();
      if (await runCommand(() => saveResult(definition.buildResult(values)))) {
        playSuccessHaptic();
      } else {
        isLockedRef.current = false;
      }
    }, playErrorHaptic)();
  };

  const changeValues = (values) => {
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) {
      form.trigger();
    }
  };

  return { ...form, definition, submitForm, changeValues };
};
