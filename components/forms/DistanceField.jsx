import { t } from '@lingui/core/macro';
import { DistanceUnit, formatDistanceUnit } from '../../domain/distance';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import TextField from './TextField';

/** Displays the `distance` field of a form in the user's unit. Its props go to `TextField`. */
const DistanceField = (textFieldProps) => {
  const { distanceUnit } = useDisplayFormats();

  return (
    <TextField
      name="distance"
      label={t`Distance`}
      unit={formatDistanceUnit(distanceUnit)}
      inputMode={distanceUnit === DistanceUnit.WRAPS ? 'decimal' : 'numeric'}
      {...textFieldProps}
    />
  );
};

export default DistanceField;
