import { t } from '@lingui/core/macro';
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
 * @param {object} [suggestions] - From `useSetupSuggestions`.
 * @param {boolean} isSessionActive - Otherwise distance and interval are optional.
 * @param {boolean} isTimerStarted - Adds a note on when a new interval applies.
 */
const RodFields = ({ form, suggestions, isSessionActive, isTimerStarted }) => (
  <>
    <SuggestionField
      form={form}
      name="bait"
      label={t`Bait`}
      isOptional
      suggestions={suggestions?.baits}
      onNext={() => form.setFocus('hook')}
    />
    <SuggestionField
      form={form}
      name="hook"
      label={t`Hook`}
      isOptional
      suggestions={suggestions?.hooks}
      onNext={() => form.setFocus('distance')}
    />
    <View>
      <FieldColumns>
        <DistanceField
          form={form}
          placeholder={isSessionActive ? undefined : t`Optional`}
          selectTextOnFocus
          onNext={() => form.setFocus('interval')}
        />
        <TextField
          form={form}
          name="interval"
          label={t`Recast interval`}
          placeholder={isSessionActive ? undefined : t`Optional`}
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldColumns>
      <IntervalChips form={form} />
      {isTimerStarted && (
        <AppText variant="detail" color="textMuted">
          {t`A new interval starts with the next recast.`}
        </AppText>
      )}
    </View>
    <SuggestionField
      form={form}
      name="spot"
      label={t({ message: 'Spot', context: 'place in the water that a rod is cast to' })}
      placeholder={t`Gravel bar, reeds…`}
      isOptional
      suggestions={suggestions?.spots}
    />
  </>
);

export default RodFields;
