import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { getSetupTexts } from '../../domain/forms/biteForm';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import Divider from '../common/Divider';
import DistanceField from '../forms/DistanceField';
import FieldColumns from '../forms/FieldColumns';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';

/**
 * Displays the fields that change the setup of one bite.
 * @param {object} form - From `useValidatedForm`.
 * @param {object} [suggestions] - From `useSetupSuggestions`.
 */
const SetupFields = ({ form, suggestions }) => {
  const { distanceUnit } = useDisplayFormats();
  const texts = getSetupTexts(useWatch({ control: form.control }), distanceUnit);

  return (
    <>
      <SuggestionField
        form={form}
        name="bait"
        label={t`Bait`}
        value={texts.bait}
        suggestions={suggestions?.baits}
        onNext={() => form.setFocus('hook')}
      />
      <FieldColumns>
        <TextField
          form={form}
          name="hook"
          label={t`Hook`}
          value={texts.hook}
          onNext={() => form.setFocus('distance')}
        />
        <DistanceField form={form} value={texts.distance} onNext={() => form.setFocus('spot')} />
      </FieldColumns>
      <SuggestionField
        form={form}
        name="spot"
        label={t({ message: 'Spot', context: 'place in the water that a rod is cast to' })}
        value={texts.spot}
        suggestions={suggestions?.spots}
        onNext={() => form.setFocus('swim')}
      />
      <SuggestionField
        form={form}
        name="swim"
        label={t({ message: 'Swim', context: 'place on the bank that an angler fishes from' })}
        value={texts.swim}
        suggestions={suggestions?.swims}
      />
      <Divider />
    </>
  );
};

export default SetupFields;
