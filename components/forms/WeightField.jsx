import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, typography } from '../../config/theme';
import { WeightUnit } from '../../domain/weight';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import { useFormField } from '../../hooks/useFormField';
import Row from '../common/Row';
import AppTextInput from './AppTextInput';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';

export const MIN_WEIGHT_FIELD_WIDTHS = { [WeightUnit.KILOGRAMS]: 140, [WeightUnit.POUNDS]: 166 };

/**
 * Displays a weight field: one input for kilograms, or two for pounds and ounces.
 * @param {object} form - From `useValidatedForm`.
 * @param {string} name
 * @param {string} label
 * @param {'prominent'|'bound'} [variant] - One end of a range has small digits and no visible label.
 * @param {boolean} [isOptional]
 * @param {string} [placeholder]
 * @param {string} [dependentName] - A field to validate again when this one changes.
 */
const WeightField = ({
  form,
  name,
  label,
  variant = 'prominent',
  isOptional,
  placeholder,
  dependentName,
}) => {
  const { weightUnit } = useDisplayFormats();
  const { value, onChange, errorText, isFocused, focusHandlers, frameRef, inputRef } = useFormField(
    {
      form,
      name,
      dependentName,
    },
  );
  const ouncesInputRef = useRef(null);
  const isMetric = weightUnit === WeightUnit.KILOGRAMS;
  const isProminent = variant === 'prominent';

  const getInputProps = (part) => ({
    value: value[part],
    onChangeText: (text) => onChange({ ...value, [part]: text }),
    ...focusHandlers,
    style: [isProminent && styles.prominent, !isMetric && styles.besideUnit],
  });

  return (
    <FieldFrame
      ref={frameRef}
      label={isProminent ? label : null}
      isOptional={isOptional}
      errorText={errorText}
    >
      <InputBox isFocused={isFocused} hasError={Boolean(errorText)}>
        {isMetric ? (
          <AppTextInput
            ref={inputRef}
            label={label}
            unit="kg"
            placeholder={placeholder}
            inputMode="decimal"
            {...getInputProps('amount')}
          />
        ) : (
          <Row gap="xs" style={styles.inputs}>
            <AppTextInput
              ref={inputRef}
              label={t`${label}, pounds`}
              unit="lb"
              placeholder={placeholder}
              inputMode="numeric"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => ouncesInputRef.current.focus()}
              {...getInputProps('amount')}
            />
            <AppTextInput
              ref={ouncesInputRef}
              label={t`${label}, ounces`}
              unit="oz"
              inputMode="numeric"
              {...getInputProps('ounces')}
            />
          </Row>
        )}
      </InputBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  inputs: { flex: 1 },
  besideUnit: { textAlign: 'right' },
  prominent: { fontFamily: fonts.bold, fontSize: typography.number.fontSize },
});

export default WeightField;
