import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useNavigationActions } from '../../hooks/useNavigationActions';
import AppButton from '../common/AppButton';
import ListCard from '../common/ListCard';
import SectionHeading from '../common/SectionHeading';
import SpeciesItem from './SpeciesItem';

const MAX_ROW_COUNT = 12;

/**
 * Displays "Best by species".
 * @param {object[]} speciesList - From `listSpecies`.
 * @param {object} scope
 * @param {number} landedCount - The landed fish of every species.
 * @param {string[]} personalBestIds
 */
const SpeciesCard = ({ speciesList, scope, landedCount, personalBestIds }) => {
  const navigation = useNavigation();
  const { openCatches } = useNavigationActions();
  const speciesCount = speciesList.length;

  return (
    <ListCard>
      <SectionHeading title={t`Best by species`} variant="subheading">
        <AppButton
          variant="text"
          size="compact"
          title={plural(landedCount, { one: 'View # catch', other: 'All # catches' })}
          onPress={() => openCatches({ ...scope, group: null })}
        />
      </SectionHeading>
      {speciesList.slice(0, MAX_ROW_COUNT).map((species) => (
        <SpeciesItem
          key={species.key}
          species={species}
          scope={scope}
          isPersonalBest={personalBestIds.includes(species.biggestFish.id)}
        />
      ))}
      {speciesCount > MAX_ROW_COUNT && (
        <AppButton
          variant="text"
          size="regular"
          title={plural(speciesCount, { one: 'Show # species', other: 'Show all # species' })}
          onPress={() => navigation.navigate('AllSpecies', { scope })}
        />
      )}
    </ListCard>
  );
};

export default SpeciesCard;
