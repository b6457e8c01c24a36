import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { formatTacticName, TacticDimension } from '../../domain/stats';
import { useDisplayFormats } from '../../hooks/useDisplayFormats';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import SectionHeading from '../common/SectionHeading';
import SegmentedControl from '../common/SegmentedControl';
import QueryPlaceholder from '../states/QueryPlaceholder';
import TacticItem from './TacticItem';

const COLLAPSED_TACTIC_COUNT = 5;

const DIMENSION_OPTIONS = [
  { value: TacticDimension.BAIT, label: 'Bait' },
  { value: TacticDimension.HOOK, label: 'Hook' },
  { value: TacticDimension.DISTANCE, label: 'Distance' },
  { value: TacticDimension.LOCATION, label: 'Location' },
];

const TacticList = ({ dimension, tactics }) => {
  const { distanceUnit } = useDisplayFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTactics = isExpanded ? tactics : tactics.slice(0, COLLAPSED_TACTIC_COUNT);

  return (
    <>
      {visibleTactics.map((tactic) => (
        <TacticItem
          key={tactic.key}
          name={formatTacticName(tactic, dimension, distanceUnit)}
          tactic={tactic}
          maxBiteCount={tactics[0].biteCount}
        />
      ))}
      {tactics.length > COLLAPSED_TACTIC_COUNT && (
        <AppButton
          variant="neutral"
          size="regular"
          title={isExpanded ? `Show top ${COLLAPSED_TACTIC_COUNT}` : `Show all ${tactics.length}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
};

/**
 * Displays "What worked": the results by bait, hook, distance or location.
 * @param {object} query - A `useLogQuery` result whose data is `{ dimension, tactics }`.
 * @param {string} selectedDimension - A TacticDimension value.
 * @param {function} onSelectDimension
 */
const TacticsCard = ({ query, selectedDimension, onSelectDimension }) => (
  <Card>
    <SectionHeading title="What worked" variant="subheading" />
    <SegmentedControl
      label="Group by"
      options={DIMENSION_OPTIONS}
      value={selectedDimension}
      onChange={onSelectDimension}
    />
    {query.data ? (
      <TacticList key={query.data.dimension} {...query.data} />
    ) : (
      <QueryPlaceholder
        variant="section"
        query={query}
        errorTitle={t`Could not load what worked`}
        loadingLabel={t`Loading what worked`}
      />
    )}
  </Card>
);

export default TacticsCard;
