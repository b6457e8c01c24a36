import { View } from 'react-native';
import AppText from '../common/AppText';
import DistanceField from '../forms/DistanceField';
import FieldColumns from '../forms/FieldColumns';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';
import IntervalChips from './IntervalChips';

/**
 * Displays the fields of the rod form.
 * @param {object} form - From `useValidatedForm`.
 * @param {{baits: string[], hooks: string[]}} [suggestions]
 * @param {boolean} isTimerStarted - Adds a note on when a new interval applies.
 */
const RodFields = ({ form, suggestions, isTimerStarted }) => (
  <>
    <SuggestionField
      form={form}
      name="bait"
      label="Bait"
      placeholder="Boilie, corn, nuts…"
      isOptional
      suggestions={suggestions?.baits}
      onNext={() => form.setFocus('hook')}
    />
    <SuggestionField
      form={form}
      name="hook"
      label="Hook"
      placeholder="Pattern and size"
      isOptional
      suggestions={suggestions?.hooks}
      onNext={() => form.setFocus('distance')}
    />
    <View>
      <FieldColumns>
        <DistanceField form={form} selectTextOnFocus onNext={() => form.setFocus('interval')} />
        <TextField
          form={form}
          name="interval"
          label="Recast interval"
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldColumns>
      <IntervalChips form={form} />
      {isTimerStarted && (
        <AppText variant="detail" color="textMuted">
          A new interval starts with the next recast.
        </AppText>
      )}
    </View>
  </>
);

export default RodFields;
