import { useFormField } from '../../hooks/useFormField';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

/**
 * Displays a text field. Its children go inside the outline; other props go to `AppTextInput`.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {boolean} [isLabelHidden] - Uses the label only as the accessible name.
 * @param {boolean} [isOptional]
 * @param {string} [icon] - An Ionicons name.
 * @param {string} [dependentName] - A field to validate again when this one changes.
 * @param {function} [onNext] - Makes the return key "Next", and receives its press.
 */
const TextField = ({
  form,
  name,
  label,
  isLabelHidden = false,
  isOptional,
  icon,
  dependentName,
  onNext,
  children,
  ...inputProps
}) => {
  const { value, onChange, errorText, isFocused, focusHandlers, frameRef, inputRef } = useFormField(
    {
      form,
      name,
      dependentName,
    },
  );
  const nextKeyProps = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={isLabelHidden ? null : label}
      isOptional={isOptional}
      errorText={errorText}
    >
      <InputBox icon={icon} isFocused={isFocused} hasError={Boolean(errorText)}>
        <AppTextInput
          ref={inputRef}
          label={label}
          value={value}
          onChangeText={onChange}
          {...focusHandlers}
          {...nextKeyProps}
          {...inputProps}
        />
        {children}
      </InputBox>
    </FieldFrame>
  );
};

export default TextField;
