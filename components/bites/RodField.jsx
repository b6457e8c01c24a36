import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import SegmentedControl from '../common/SegmentedControl';

const buildRodOption = ({ id, number: rodNumber }) => ({ value: id, label: t`Rod ${rodNumber}` });

/**
 * Displays the rod of the bite form.
 * @param {object} form - From `useValidatedForm`.
 * @param {object[]} rods - The rods of the session.
 */
const RodField = ({ form, rods }) => {
  const selectedRodId = useWatch({ control: form.control, name: 'rodId' });

  return (
    <SegmentedControl
      label={t`Rod`}
      options={rods.map(buildRodOption)}
      value={selectedRodId}
      onChange={(rodId) => form.changeValues({ rodId })}
    />
  );
};

export default RodField;
