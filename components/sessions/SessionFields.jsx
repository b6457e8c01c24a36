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
  const [location, startAt, endAt] = useWatch({
    control: form.control,
    name: ['location', 'startAt', 'endAt'],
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
        placeholder={
          location.trim() ? getDefaultSessionName(location, startAt) : 'Location and date'
        }
      />
      <SplitDateTimeField form={form} name="startAt" label="Start" dependentName="endAt" />
      {endAt !== null && <SplitDateTimeField form={form} name="endAt" label="End" />}
    </Card>
  );
};

export default SessionFields;
