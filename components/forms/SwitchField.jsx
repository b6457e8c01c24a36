import { useFormField } from '../../hooks/useFormField';
import SwitchItem from '../common/SwitchItem';

/**
 * Displays a boolean field.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const SwitchField = ({ form, name, label, dependentName }) => {
  const { value, onChange } = useFormField({ form, name, dependentName });

  return <SwitchItem label={label} value={value} onChange={onChange} />;
};

export default SwitchField;
