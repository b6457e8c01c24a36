import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { playErrorHaptic, playSuccessHaptic } from './playHaptics';
import { runCommand } from './runCommand';
import { useUnits } from './useUnits';

/**
 * Connects a form definition from `domain/` to react-hook-form. `createDefinition(units)` runs once,
 * when the form opens. Returns the result of `useForm` with the `definition` and:
 * - `submitForm(saveResult, schema)`: validates the fields, then runs `saveResult` as a command.
 * - `changeValues(values)`: sets fields as if the user had edited them.
 */
export const useValidatedForm = (createDefinition) => {
  const units = useUnits();
  const [definition] = useState(() => createDefinition(units));
  const schemaRef = useRef(definition.schema);
  const isLockedRef = useRef(false);
  const form = useForm({
    defaultValues: definition.defaultValues,
    resolver: (...parameters) => yupResolver(schemaRef.current)(...parameters),
  });

  const submitForm = (saveResult, schema = definition.schema) => {
    schemaRef.current = schema;
    return form.handleSubmit(async (values) => {
      if (isLockedRef.current) {
        return;
      }
      // The lock outlasts a successful save, so a second tap while the form closes does nothing.
      isLockedRef.current = true;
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
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  };

  return { ...form, definition, submitForm, changeValues };
};
