import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { getEnteredEnd } from '../../domain/forms/sessionForm';
import Card from '../common/Card';
import SplitDateTimeField from '../forms/SplitDateTimeField';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';

/**
 * Displays the fields of the session form. Only a completed session has the End field.
 * @param {object} form - From `useValidatedForm`.
 * @param {string[]} [locationSuggestions]
 * @param {string[]} [swimSuggestions]
 */
const SessionFields = ({ form, locationSuggestions, swimSuggestions }) => {
  const { hasEnd, isEndTimeOptional, getDefaultName } = form.definition;
  const [location, start, end] = useWatch({
    control: form.control,
    name: ['location', 'start', 'end'],
  });
  const enteredEnd = getEnteredEnd({ start, end });

  return (
    <Card>
      <SuggestionField
        form={form}
        name="location"
        label={t`Location`}
        icon="location-outline"
        placeholder={t`Lake or river`}
        autoCapitalize="words"
        suggestions={locationSuggestions}
        onNext={() => form.setFocus('swim')}
      />
      <SplitDateTimeField
        form={form}
        name="start"
        label={t({ message: 'Start', context: 'when a session begins' })}
        dateLabel={t`Start date`}
        timeLabel={t`Start time`}
        dependentName="end"
      />
      {hasEnd && (
        <SplitDateTimeField
          form={form}
          name="end"
          label={t({ message: 'End', context: 'when a session ends' })}
          dateLabel={t`End date`}
          timeLabel={t`End time`}
          clearLabel={isEndTimeOptional ? t`Clear end time` : null}
          fallbackValue={enteredEnd}
          hint={
            enteredEnd.isDateOnly
              ? t`Without an end time, this session adds no hours to your stats.`
              : null
          }
          dependentName="start"
        />
      )}
      <SuggestionField
        form={form}
        name="swim"
        label={t({ message: 'Swim', context: 'place on the bank that an angler fishes from' })}
        isOptional
        suggestions={swimSuggestions}
        onNext={() => form.setFocus('name')}
      />
      <TextField
        form={form}
        name="name"
        label={t`Name`}
        isOptional
        placeholder={location.trim() ? getDefaultName(location, start) : undefined}
      />
    </Card>
  );
};

export default SessionFields;
