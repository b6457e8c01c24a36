import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { FormContainerContext } from '../context/FormContainerContext';

/**
 * Registers a field. When it is the first invalid one, the form scrolls to `frameRef` and focuses
 * `inputRef`.
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
export const useFormField = ({ form, name, dependentName }) => {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  const { value, onChange, ref } = field;
  const { scrollToView } = useContext(FormContainerContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      if (form.getFieldState(name).invalid) {
        scrollToView(frameRef.current);
      }
    },
  }));

  return { value, onChange, errorText: fieldState.error?.message, frameRef, inputRef };
};
