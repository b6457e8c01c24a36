import { Appearance } from '../../domain/appearance';
import { DistanceUnit } from '../../domain/distance';
import { WeightUnit } from '../../domain/weight';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';
import FieldFrame from '../forms/FieldFrame';

const PREFERENCE_CONTROLS = [
  {
    name: 'weightUnit',
    label: 'Weight',
    options: [
      { value: WeightUnit.KILOGRAMS, label: 'kg' },
      { value: WeightUnit.POUNDS, label: 'lb and oz' },
    ],
  },
  {
    name: 'distanceUnit',
    label: 'Distance',
    options: [
      { value: DistanceUnit.METERS, label: 'Meters' },
      { value: DistanceUnit.YARDS, label: 'Yards' },
      { value: DistanceUnit.WRAPS, label: 'Wraps' },
    ],
  },
  {
    name: 'appearance',
    label: 'Appearance',
    options: [
      { value: Appearance.AUTOMATIC, label: 'Automatic' },
      { value: Appearance.LIGHT, label: 'Light' },
      { value: Appearance.DARK, label: 'Dark' },
    ],
  },
];

/**
 * Displays the unit and appearance choices.
 * @param {object} preferences
 * @param {function} onChange - Receives the name of the preference and its new value.
 */
const PreferencesCard = ({ preferences, onChange }) => (
  <Card>
    {PREFERENCE_CONTROLS.map(({ name, label, options }) => (
      <FieldFrame key={name} label={label}>
        <SegmentedControl
          label={label}
          options={options}
          value={preferences[name]}
          onChange={(value) => onChange(name, value)}
        />
      </FieldFrame>
    ))}
  </Card>
);

export default PreferencesCard;
