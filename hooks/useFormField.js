import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { FormContainerContext } from '../context/FormContainerContext';

/**
 * Registers a field. When it is the first invalid one, the form scrolls to `frameRef` and focuses
 * `inputRef`. A text input takes `focusHandlers`, which keep the field above the keyboard.
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
export const useFormField = ({ form, name, dependentName }) => {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { deps: dependentName },
  });
  const { value, onChange, ref } = field;
  const { scrollToView, setFocusedView } = useContext(FormContainerContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus() {
      inputRef.current?.focus();
      if (form.getFieldState(name).invalid) {
        scrollToView(frameRef.current);
      }
    },
  }));

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    setFocusedView(frameRef.current);
    return () => setFocusedView(null);
  }, [isFocused, setFocusedView]);

  const focusHandlers = { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
  const errorText = fieldState.error?.message;
  return { value, onChange, errorText, isFocused, focusHandlers, frameRef, inputRef };
};
