import { t } from '@lingui/core/macro';
import SuggestionField from '../../components/forms/SuggestionField';
import { Question } from '../../domain/csv/questions';
import { useFormQuery } from '../../hooks/useLogQuery';

const queryLocations = ({ suggestionService }) => suggestionService.listLocations();

/**
 * Asks for the location of the rows that have none.
 * @param {object} form - From `useValidatedForm`.
 * @param {boolean} isForAllRows
 */
const LocationQuestion = ({ form, isForAllRows }) => {
  const { data: locations } = useFormQuery(['locationSuggestions'], queryLocations);

  return (
    <SuggestionField
      form={form}
      name={Question.LOCATION}
      label={isForAllRows ? t`Where were these fish caught?` : t`Location for rows that have none`}
      icon="location-outline"
      placeholder={t`Lake or river`}
      autoCapitalize="words"
      suggestions={locations}
    />
  );
};

export default LocationQuestion;
