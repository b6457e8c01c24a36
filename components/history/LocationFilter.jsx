import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { containsText } from '../../domain/text';
import { useFormField } from '../../hooks/useFormField';
import AppButton from '../common/AppButton';
import Chip from '../common/Chip';
import Row from '../common/Row';
import FieldFrame from '../forms/FieldFrame';
import SearchField from '../forms/SearchField';

const COLLAPSED_LOCATION_COUNT = 8;
// Wrapped chips cannot be virtualized, so the search box reaches any location beyond these.
const EXPANDED_LOCATION_COUNT = 48;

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
  const matchCount = matches.length;
  const maxCount = isExpanded ? EXPANDED_LOCATION_COUNT : COLLAPSED_LOCATION_COUNT;
  const visibleLocations = matches.filter(
    (location, index) => index < maxCount || isSelected(location),
  );
  const hiddenCount = matchCount - visibleLocations.length;

  const toggleLocation = (location) =>
    onChange(
      isSelected(location)
        ? selectedKeys.filter((key) => key !== location.key)
        : [...selectedKeys, location.key],
    );

  const getHint = () => {
    if (isExpanded && hiddenCount > 0) {
      return plural(hiddenCount, {
        one: 'Search to find # more location.',
        other: 'Search to find # more locations.',
      });
    }
    return searchText !== '' && matchCount === 0 ? t`No location matches that search.` : null;
  };

  return (
    <FieldFrame label={t`Location`} hint={getHint()}>
      {locations.length > COLLAPSED_LOCATION_COUNT && (
        <SearchField
          label={t`Search locations`}
          placeholder={t`Search locations`}
          value={searchText}
          onChangeText={setSearchText}
        />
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
        {!isExpanded && hiddenCount > 0 && (
          <AppButton
            variant="text"
            size="compact"
            title={matchCount > EXPANDED_LOCATION_COUNT ? t`Show more` : t`Show all ${matchCount}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </FieldFrame>
  );
};

export default LocationFilter;
