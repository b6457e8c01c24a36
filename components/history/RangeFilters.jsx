import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import DateBoundField from '../forms/DateBoundField';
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
      <FieldFrame label="Date range">
        <FieldColumns minColumnWidth={156}>
          <DateBoundField
            form={form}
            name="fromDate"
            label="First date"
            placeholder="From"
            dependentName="toDate"
          />
          <DateBoundField form={form} name="toDate" label="Last date" placeholder="To" />
        </FieldColumns>
      </FieldFrame>
      <FieldFrame label="Total weight">
        <FieldColumns minColumnWidth={MIN_WEIGHT_FIELD_WIDTHS[weightUnit]}>
          <WeightField
            form={form}
            name="minWeight"
            label="Min total weight"
            variant="bound"
            placeholder="Min"
            dependentName="maxWeight"
          />
          <WeightField
            form={form}
            name="maxWeight"
            label="Max total weight"
            variant="bound"
            placeholder="Max"
          />
        </FieldColumns>
      </FieldFrame>
      <FieldFrame label="Total bites">
        <FieldColumns>
          <TextField
            name="minBiteCount"
            label="Min total bites"
            placeholder="Min"
            dependentName="maxBiteCount"
            {...countFieldProps}
          />
          <TextField
            name="maxBiteCount"
            label="Max total bites"
            placeholder="Max"
            {...countFieldProps}
          />
        </FieldColumns>
      </FieldFrame>
    </>
  );
};

export default RangeFilters;
