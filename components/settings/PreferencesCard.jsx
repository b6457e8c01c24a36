import { t } from '@lingui/core/macro';
import { Appearance } from '../../domain/appearance';
import { DistanceUnit } from '../../domain/distance';
import { AUTOMATIC_LANGUAGE, LANGUAGES } from '../../domain/language';
import { WeightUnit } from '../../domain/weight';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import FieldFrame from '../forms/FieldFrame';

const listPreferenceControls = () => [
  {
    name: 'weightUnit',
    label: t`Weight`,
    options: [
      { value: WeightUnit.KILOGRAMS, label: 'kg' },
      { value: WeightUnit.POUNDS, label: t`lb and oz` },
    ],
  },
  {
    name: 'distanceUnit',
    label: t`Distance`,
    options: [
      { value: DistanceUnit.METERS, label: t`Meters` },
      { value: DistanceUnit.YARDS, label: t`Yards` },
      { value: DistanceUnit.WRAPS, label: t`Wraps` },
    ],
  },
  {
    name: 'appearance',
    label: t`Appearance`,
    options: [
      { value: Appearance.AUTOMATIC, label: t`Automatic` },
      { value: Appearance.LIGHT, label: t`Light` },
      { value: Appearance.DARK, label: t`Dark` },
    ],
  },
];

const listLanguageOptions = () => [
  { value: AUTOMATIC_LANGUAGE, label: t`Same as phone` },
  ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
];

/**
 * Displays the unit, appearance and language choices.
 * @param {object} preferences
 * @param {function} onChange - Receives the name of the preference and its new value.
 * @param {function} onChangeLanguage - Receives the new language preference.
 */
const PreferencesCard = ({ preferences, onChange, onChangeLanguage }) => (
  <Card>
    {listPreferenceControls().map(({ name, label, options }) => (
      <FieldFrame key={name} label={label}>
        <SegmentedControl
          label={label}
          options={options}
          value={preferences[name]}
          onChange={(value) => onChange(name, value)}
        />
      </FieldFrame>
    ))}
    <FieldFrame label={t`Language`}>
      <Row variant="wrap" role="radiogroup" aria-label={t`Language`}>
        {listLanguageOptions().map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === preferences.language}
            onPress={() => onChangeLanguage(value)}
          />
        ))}
      </Row>
    </FieldFrame>
  </Card>
);

export default PreferencesCard;
