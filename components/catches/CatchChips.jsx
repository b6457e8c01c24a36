import { t } from '@lingui/core/macro';
import { CatchFilter, CatchOrder } from '../../domain/catches';
import { ALL_TIME } from '../../domain/periods';
import { SPECIES_DIMENSION } from '../../domain/statsGroups';
import { TacticDimension } from '../../domain/tactics';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';

const RemovableChip = ({ name, onRemove }) => (
  <Chip
    isSelected
    isTruncated
    label={name}
    aria-label={t`Remove filter ${name}`}
    trailingIcon="close"
    onPress={onRemove}
  />
);

/**
 * Displays the scope, order and filters of Catches in one scrolling row.
 * @param {object} search - As DEFAULT_CATCH_SEARCH.
 * @param {function} onChange - Receives the changed properties of `search`.
 */
const CatchChips = ({ search: { year, location, group, order, filter }, onChange }) => {
  const isHeaviestFirst = order === CatchOrder.HEAVIEST;
  // A location's row in Stats sets both `group` and `location`, and one chip stands for both.
  const isLocationGroup = group?.dimension === TacticDimension.LOCATION;
  const removeGroup = () => onChange({ group: null, location: isLocationGroup ? null : location });

  const renderFilterChip = (value, label) => (
    <Chip
      role="checkbox"
      label={label}
      icon={value === filter ? 'checkmark' : null}
      isSelected={value === filter}
      onPress={() => onChange({ filter: value === filter ? null : value })}
    />
  );

  return (
    <HorizontalScroller>
      {group && <RemovableChip name={group.name} onRemove={removeGroup} />}
      {location && !isLocationGroup && (
        <RemovableChip name={location.name} onRemove={() => onChange({ location: null })} />
      )}
      {year !== ALL_TIME && (
        <RemovableChip name={String(year)} onRemove={() => onChange({ year: ALL_TIME })} />
      )}
      <Chip
        icon="swap-vertical"
        label={isHeaviestFirst ? t`Heaviest first` : t`Newest first`}
        onPress={() =>
          onChange({ order: isHeaviestFirst ? CatchOrder.NEWEST : CatchOrder.HEAVIEST })
        }
      />
      {renderFilterChip(CatchFilter.WITH_PHOTO, t`With photo`)}
      {group?.dimension !== SPECIES_DIMENSION &&
        renderFilterChip(CatchFilter.LOST, t({ message: 'Lost', context: 'filter for lost fish' }))}
    </HorizontalScroller>
  );
};

export default CatchChips;
