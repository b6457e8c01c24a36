import { t } from '@lingui/core/macro';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import DateRangeFields from '../forms/DateRangeFields';
import FieldColumns from '../forms/FieldColumns';
import FieldFrame from '../forms/FieldFrame';
import TextField from '../forms/TextField';
import WeightField, { MIN_WEIGHT_FIELD_WIDTHS } from '../forms/WeightField';

/**
 * Displays the date, total weight and total bites filters.
 * @param {object} form - From `useValidatedForm`.
 */
const RangeFilters = ({ form }) => {
  const { weightUnit } = useDisplayFormats();
  const countFieldProps = { form, isLabelHidden: true, inputMode: 'numeric' };

  return (
    <>
      <FieldFrame label={t`Date range`}>
        <DateRangeFields form={form} />
      </FieldFrame>
      <FieldFrame label={t`Total weight`}>
        <FieldColumns minColumnWidth={MIN_WEIGHT_FIELD_WIDTHS[weightUnit]}>
          <WeightField
            form={form}
            name="minWeight"
            label={t`Min total weight`}
            variant="bound"
            placeholder={t({ message: 'Min', context: 'bound of a range' })}
            dependentName="maxWeight"
          />
          <WeightField
            form={form}
            name="maxWeight"
            label={t`Max total weight`}
            variant="bound"
            placeholder={t({ message: 'Max', context: 'bound of a range' })}
          />
        </FieldColumns>
      </FieldFrame>
      <FieldFrame label={t`Total bites`}>
        <FieldColumns>
          <TextField
            name="minBiteCount"
            label={t`Min total bites`}
            placeholder={t({ message: 'Min', context: 'bound of a range' })}
            dependentName="maxBiteCount"
            {...countFieldProps}
          />
          <TextField
            name="maxBiteCount"
            label={t`Max total bites`}
            placeholder={t({ message: 'Max', context: 'bound of a range' })}
            {...countFieldProps}
          />
        </FieldColumns>
      </FieldFrame>
    </>
  );
};

export default RangeFilters;
