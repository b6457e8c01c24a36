import { plural, t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/common/AppText';
import SearchField from '../../components/forms/SearchField';
import AppSheet from '../../components/overlays/AppSheet';
import LocationItem from '../../components/stats/LocationItem';
import { containsText } from '../../domain/text';

const MAX_COUNT_WITHOUT_SEARCH = 8;
// A sheet cannot virtualize its content, so the search reaches the locations beyond this count.
const MAX_LISTED_COUNT = 20;

/**
 * The sheet that chooses the location of Stats.
 * @param {{key: string, name: string}[]} locations - Most recently fished first.
 * @param {?string} selectedKey - Null for all locations.
 * @param {function} onSelect - Receives a key, or null.
 * @param {function} onClose
 */
const StatsLocationSheet = ({ locations, selectedKey, onSelect, onClose }) => {
  const sheetRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const matches = locations.filter((location) => containsText(location.name, searchText));
  const options = [{ key: null, name: t`All locations` }, ...matches.slice(0, MAX_LISTED_COUNT)];
  const unlistedCount = matches.length - MAX_LISTED_COUNT;

  const handleSelectLocation = (key) => {
    onSelect(key);
    sheetRef.current.close();
  };

  return (
    <AppSheet ref={sheetRef} title={t`Location`} hasFixedHeight onClose={onClose}>
      {locations.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField
          label={t`Search locations`}
          placeholder={t`Search locations`}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="radiogroup" aria-label={t`Location`}>
        {options.map(({ key, name }) => (
          <LocationItem
            key={key ?? ''}
            name={name}
            icon={key === null ? 'map-outline' : 'location-outline'}
            isSelected={key === selectedKey}
            onPress={() => handleSelectLocation(key)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText variant="detail" color="textMuted">{t`No location matches that search.`}</AppText>
      )}
      {unlistedCount > 0 && (
        <AppText variant="detail" color="textMuted">
          {plural(unlistedCount, {
            one: 'Search to find # more location.',
            other: 'Search to find # more locations.',
          })}
        </AppText>
      )}
    </AppSheet>
  );
};

export default StatsLocationSheet;
