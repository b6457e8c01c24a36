import Divider from '../common/Divider';
import SectionHeading from '../common/SectionHeading';
import DistanceField from '../forms/DistanceField';
import FieldColumns from '../forms/FieldColumns';
import TextField from '../forms/TextField';

/**
 * Displays the fields that correct the bait, hook and distance of a saved bite.
 * @param {object} form - From `useValidatedForm`.
 */
const TackleFields = ({ form }) => (
  <>
    <Divider />
    <SectionHeading title="Caught on" variant="subheading" />
    <TextField form={form} name="bait" label="Bait" onNext={() => form.setFocus('hook')} />
    <FieldColumns>
      <TextField form={form} name="hook" label="Hook" onNext={() => form.setFocus('distance')} />
      <DistanceField form={form} />
    </FieldColumns>
  </>
);

export default TackleFields;
