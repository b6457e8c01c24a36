import { useWatch } from 'react-hook-form';
import { getDefaultSessionName } from '../../domain/sessions';
import Card from '../common/Card';
import SplitDateTimeField from '../forms/SplitDateTimeField';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';

/**
 * Displays the fields of the session form. Only a completed session has the End field.
 * @param {object} form - From `useValidatedForm`.
 * @param {string[]} [locationSuggestions]
 */
const SessionFields = ({ form, locationSuggestions }) => {
  const [location, start, end] = useWatch({
    control: form.control,
    name: ['location', 'start', 'end'],
  });

  return (
    <Card>
      <SuggestionField
        form={form}
        name="location"
        label="Location"
        icon="location-outline"
        placeholder="Lake or river"
        autoCapitalize="words"
        suggestions={locationSuggestions}
        onNext={() => form.setFocus('name')}
      />
      <TextField
        form={form}
        name="name"
        label="Name"
        isOptional
        placeholder={location.trim() ? getDefaultSessionName(location, start) : 'Location and date'}
      />
      <SplitDateTimeField form={form} name="start" label="Start" dependentName="end" />
      {end !== null && <SplitDateTimeField form={form} name="end" label="End" />}
    </Card>
  );
};

export default SessionFields;
