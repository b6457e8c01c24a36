import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { SUGGESTED_INTERVAL_MINUTES } from '../../domain/forms/rodForm';
import { parseWholeNumber } from '../../domain/numbers';
import { formatMinutes } from '../../domain/timeFormats';
import Chip from '../common/Chip';
import HorizontalScroller from '../common/HorizontalScroller';

/**
 * Displays chips that fill in the interval field of the rod form.
 * @param {object} form - From `useValidatedForm`.
 */
const IntervalChips = ({ form }) => {
  const intervalText = useWatch({ control: form.control, name: 'interval' });

  return (
    <HorizontalScroller role="radiogroup" aria-label={t`Interval suggestions`}>
      {SUGGESTED_INTERVAL_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          role="radio"
          label={formatMinutes(minutes)}
          isSelected={minutes === parseWholeNumber(intervalText)}
          onPress={() => form.changeValues({ interval: String(minutes) })}
        />
      ))}
    </HorizontalScroller>
  );
};

export default IntervalChips;
