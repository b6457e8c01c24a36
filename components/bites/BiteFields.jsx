import { useWatch } from 'react-hook-form';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import SegmentedControl from '../common/SegmentedControl';
import DateTimeField from '../forms/DateTimeField';
import FieldColumns from '../forms/FieldColumns';
import SuggestionField from '../forms/SuggestionField';
import SwitchField from '../forms/SwitchField';
import WeightField, { MIN_WEIGHT_FIELD_WIDTHS } from '../forms/WeightField';

/**
 * Displays the rod, outcome, weight, time and species fields of the bite form.
 * @param {object} form - From `useValidatedForm`.
 * @param {object[]} rods - The rods of the session.
 * @param {string[]} [speciesSuggestions]
 * @param {function} onChangeRod - Receives the id of another rod.
 */
const BiteFields = ({ form, rods, speciesSuggestions, onChangeRod }) => {
  const { weightUnit } = useDisplayFormats();
  const [rodId, lost] = useWatch({ control: form.control, name: ['rodId', 'lost'] });

  const handleSelectRod = (selectedRodId) => {
    if (selectedRodId !== rodId) {
      onChangeRod(selectedRodId);
    }
  };

  return (
    <>
      <SegmentedControl
        label="Rod"
        options={rods.map((rod) => ({ value: rod.id, label: `Rod ${rod.number}` }))}
        value={rodId}
        onChange={handleSelectRod}
      />
      <SwitchField form={form} name="lost" label="Fish lost" dependentName="weight" />
      <FieldColumns minColumnWidth={MIN_WEIGHT_FIELD_WIDTHS[weightUnit]}>
        <WeightField form={form} name="weight" label="Weight" isOptional={lost} />
        <DateTimeField form={form} name="catchTime" label="Time" />
      </FieldColumns>
      <SuggestionField
        form={form}
        name="species"
        label="Species"
        suggestions={speciesSuggestions}
      />
    </>
  );
};

export default BiteFields;
