import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import DateTimeField from '../forms/DateTimeField';
import FieldColumns from '../forms/FieldColumns';
import SplitDateTimeField from '../forms/SplitDateTimeField';
import SwitchField from '../forms/SwitchField';
import WeightField, { MIN_WEIGHT_FIELD_WIDTHS } from '../forms/WeightField';

/**
 * Displays the outcome, weight and time fields of the bite form.
 * @param {object} form - From `useValidatedForm`.
 */
const BiteFields = ({ form }) => {
  const { isTimeOptional, isOutsideSession } = form.definition;
  const { weightUnit } = useDisplayFormats();
  const lost = useWatch({ control: form.control, name: 'lost' });
  // The combined picker of iOS has no wheel for correcting a year.
  const hasDateButton = isTimeOptional || isOutsideSession;
  const weightField = <WeightField form={form} name="weight" label={t`Weight`} isOptional={lost} />;

  return (
    <>
      <SwitchField form={form} name="lost" label={t`Fish lost`} dependentName="weight" />
      {hasDateButton ? (
        <>
          {weightField}
          <SplitDateTimeField
            form={form}
            name="catchTime"
            label={t`Date and time`}
            dateLabel={t`Date`}
            timeLabel={t`Time`}
            clearLabel={isTimeOptional ? t`Clear time` : null}
          />
        </>
      ) : (
        <FieldColumns minColumnWidth={MIN_WEIGHT_FIELD_WIDTHS[weightUnit]}>
          {weightField}
          <DateTimeField form={form} name="catchTime" label={t`Time`} />
        </FieldColumns>
      )}
    </>
  );
};

export default BiteFields;
