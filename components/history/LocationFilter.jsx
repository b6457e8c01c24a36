import { useState } from 'react';
import { containsText } from '../../domain/text';
import { useFormField } from '../../hooks/useFormField';
import AppButton from '../common/AppButton';
import Chip from '../common/Chip';
import Row from '../common/Row';
import AppTextInput from '../forms/AppTextInput';
import FieldFrame from '../forms/FieldFrame';
import InputBox from '../forms/InputBox';

const COLLAPSED_LOCATION_COUNT = 8;

/**
 * Displays the multi-select location filter. A long list starts collapsed and gains a search box.
 * @param {object} form - From `useValidatedForm`.
 * @param {{key: string, name: string}[]} locations
 */
const LocationFilter = ({ form, locations }) => {
  const { value: selectedKeys, onChange } = useFormField({ form, name: 'locationKeys' });
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);

  const isSelected = (location) => selectedKeys.includes(location.key);
  const matches = locations.filter((location) => containsText(location.name, searchText));
  const visibleLocations = matches.filter(
    (location, index) => isExpanded || index < COLLAPSED_LOCATION_COUNT || isSelected(location),
  );

  const toggleLocation = (location) =>
    onChange(
      isSelected(location)
        ? selectedKeys.filter((key) => key !== location.key)
        : [...selectedKeys, location.key],
    );

  return (
    <FieldFrame
      label="Location"
      hint={searchText !== '' && matches.length === 0 ? 'No location matches that search.' : null}
    >
      {locations.length > COLLAPSED_LOCATION_COUNT && (
        <InputBox icon="search-outline">
          <AppTextInput
            label="Search locations"
            placeholder="Search locations"
            autoCorrect={false}
            value={searchText}
            onChangeText={setSearchText}
          />
        </InputBox>
      )}
      <Row variant="wrap">
        {visibleLocations.map((location) => (
          <Chip
            key={location.key}
            role="checkbox"
            label={location.name}
            icon={isSelected(location) ? 'checkmark' : null}
            isSelected={isSelected(location)}
            onPress={() => toggleLocation(location)}
          />
        ))}
        {visibleLocations.length < matches.length && (
          <AppButton
            variant="text"
            size="compact"
            title={`Show all ${matches.length}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </FieldFrame>
  );
};

export default LocationFilter;
