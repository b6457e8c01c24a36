import { useEffect, useEffectEvent, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Keeps the screen of a changed `form` open until it is saved or discarded. Returns the
 * `discardRequest` and `saveForm`, which takes the arguments of `form.submitForm`.
 * @param {function} onSaved - Leaves the screen. Receives what the save resolved to.
 */
export const useFormScreen = (form, onSaved) => {
  const [completedSave, setCompletedSave] = useState(null);
  const { discardRequest } = useDiscardGuard({ hasChanges: form.isDirty && !completedSave });
  const leaveScreen = useEffectEvent(onSaved);

  // The guard is released only by the render that follows the save.
  useEffect(() => {
    if (completedSave) {
      leaveScreen(completedSave.value);
    }
  }, [completedSave]);

  const saveForm = (saveResult, schema) =>
    form.submitForm(
      async (result) => setCompletedSave({ value: await saveResult(result) }),
      schema,
    );

  return { saveForm, discardRequest };
};
